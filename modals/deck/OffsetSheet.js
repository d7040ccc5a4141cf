import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import KeyButton from '../../components/controls/KeyButton';
import ValueSlider from '../../components/controls/ValueSlider';
import Sheet from '../../components/layout/Sheet';
import {useServices} from '../../hooks/useServices';
import {useSliceProperty} from '../../hooks/useSlice';
import {isSplitOfferCurrent} from '../../services/spots/spotTuner';
import {useRadioStore, useVfoStore} from '../../store/radioStores';
import {formatOffset} from '../../utils/formatting';
import {clampNumber} from '../../utils/numbers';
import {MAX_OFFSET_HZ} from '../../utils/tuning';

const INCREMENTS_HZ = [-100, -10, 10, 100];
const SPLIT_PRESETS_HZ = [1000, 2000, 5000];
const OFFSET_KINDS = {
  rit: {title: 'RIT: receive offset', sliderRangeHz: 1000},
  xit: {title: 'XIT: transmit offset', sliderRangeHz: 10_000},
};

function SplitControls({offsetHz, onChange}) {
  const {spotTuning} = useServices();
  const offer = useVfoStore(vfo => vfo.splitOffer);
  const hasOffer = useRadioStore(view =>
    isSplitOfferCurrent(offer, view.selectedSlice),
  );
  const isTxSlice = useSliceProperty('isTxSlice');
  return (
    <>
      <ChoiceField
        label="Split"
        hint={
          isTxSlice
            ? null
            : 'This is not the transmit slice, so its XIT has no effect now.'
        }
        options={SPLIT_PRESETS_HZ}
        formatOption={formatOffset}
        columnCount={3}
        value={offsetHz}
        onChange={onChange}
      />
      {hasOffer && (
        <ActionButton
          title={`Set XIT ${formatOffset(offer.offsetHz)} for ${offer.dxCall}`}
          tone="primary"
          onPress={() => spotTuning.applySplit(offer)}
        />
      )}
    </>
  );
}

/** Edits the offset of `kind`, which is "rit" or "xit". */
export default function OffsetSheet({kind, onClose}) {
  const {deck} = useServices();
  const {title, sliderRangeHz} = OFFSET_KINDS[kind];
  const offsetHz = useSliceProperty(`${kind}Hz`) ?? 0;
  const isOn = useSliceProperty(`${kind}On`);

  function setOffset(nextOffsetHz) {
    deck.setOffset(
      kind,
      clampNumber(nextOffsetHz, -MAX_OFFSET_HZ, MAX_OFFSET_HZ),
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={sharedStyles.row}>
        <StyledText
          variant="display"
          color={isOn ? 'text' : 'secondaryText'}
          isFixed
          style={sharedStyles.fill}>
          {formatOffset(offsetHz) + (isOn ? '' : ' (off)')}
        </StyledText>
        <ActionButton title="Zero" onPress={() => setOffset(0)} />
      </View>
      <ValueSlider
        label="Offset"
        value={offsetHz}
        min={-sliderRangeHz}
        max={sliderRangeHz}
        step={10}
        onChange={setOffset}
      />
      <View style={styles.increments}>
        {INCREMENTS_HZ.map(incrementHz => (
          <KeyButton
            key={incrementHz}
            title={formatOffset(incrementHz)}
            isRaised
            onPress={() => setOffset(offsetHz + incrementHz)}
          />
        ))}
      </View>
      {kind === 'xit' && (
        <SplitControls offsetHz={isOn ? offsetHz : null} onChange={setOffset} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  increments: {flexDirection: 'row', height: 48, marginHorizontal: -2},
});
