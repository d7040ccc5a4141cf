import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../../assets/styles/shared';
import KeyButton from '../../../components/controls/KeyButton';
import {useServices} from '../../../hooks/useServices';
import {useSliceProperty} from '../../../hooks/useSlice';
import ChoiceSheet from '../../../modals/ChoiceSheet';
import PreampSheet from '../../../modals/deck/PreampSheet';
import {openSheet} from '../../../store/useSheetStore';
import {formatGain} from '../../../utils/formatting';
import CellGrid from './CellGrid';
import SliceSlider from './SliceSlider';
import SliceToggle from './SliceToggle';

const AGC_LABELS = {off: 'Off', slow: 'Slow', med: 'Med', fast: 'Fast'};

export default function ReceiveTile(size) {
  const {deck} = useServices();
  const agc = useSliceProperty('agc');
  const rfGainDb = useSliceProperty('rfGainDb');

  function openAgcSheet() {
    openSheet(ChoiceSheet, {
      title: 'AGC',
      options: Object.keys(AGC_LABELS),
      formatOption: option => AGC_LABELS[option],
      value: agc,
      onSelect: option => deck.setControl('agc', option),
    });
  }

  return (
    <CellGrid type="receive" {...size}>
      <View style={sharedStyles.keyRow}>
        <SliceToggle
          control="isMuted"
          label="Mute"
          onIcon="volume-off"
          offIcon="volume-up"
          style={styles.mute}
        />
        <SliceSlider control="afGain" label="AF gain" caption="AF" />
      </View>
      <View style={sharedStyles.keyRow}>
        <KeyButton
          caption="AGC"
          title={AGC_LABELS[agc] ?? '–'}
          onPress={openAgcSheet}
        />
        <KeyButton
          caption="Preamp"
          title={rfGainDb === undefined ? '–' : formatGain(rfGainDb)}
          onPress={() => openSheet(PreampSheet)}
        />
      </View>
    </CellGrid>
  );
}

const styles = StyleSheet.create({
  mute: {width: 48},
});
