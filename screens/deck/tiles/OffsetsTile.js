import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../../assets/styles/shared';
import KeyButton from '../../../components/controls/KeyButton';
import {useSliceProperty} from '../../../hooks/useSlice';
import OffsetSheet from '../../../modals/deck/OffsetSheet';
import {openSheet} from '../../../store/useSheetStore';
import {formatOffset} from '../../../utils/formatting';
import CellGrid from './CellGrid';
import SliceToggle from './SliceToggle';

function OffsetKeys({kind}) {
  const name = kind.toUpperCase();
  const isOn = useSliceProperty(`${kind}On`);
  const offsetText = formatOffset(useSliceProperty(`${kind}Hz`) ?? 0);
  return (
    <View style={sharedStyles.keyRow}>
      <SliceToggle control={`${kind}On`} title={name} />
      <KeyButton
        title={offsetText}
        label={`${name} offset ${offsetText}`}
        isDimmed={!isOn}
        onPress={() => openSheet(OffsetSheet, {kind})}
        style={styles.offset}
      />
    </View>
  );
}

export default function OffsetsTile(size) {
  return (
    <CellGrid type="offsets" {...size}>
      <OffsetKeys kind="rit" />
      <OffsetKeys kind="xit" />
    </CellGrid>
  );
}

const styles = StyleSheet.create({
  offset: {flex: 2},
});
