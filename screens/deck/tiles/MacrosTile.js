import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import KeyButton from '../../../components/controls/KeyButton';
import {useMacroRunner, useMacroSafety} from '../../../hooks/useMacroRunner';
import {computeStoredSafety} from '../../../services/macros/safety';
import {useMacrosStore} from '../../../store/records/recordStores';
import {countCellsPerRow, TILE_TYPES} from '../../../utils/layouts/tileTypes';
import TileMessage from './TileMessage';

function MacroKey({macro, style}) {
  const runMacro = useMacroRunner();
  const safety = useMacroSafety(macro);
  return (
    <KeyButton
      title={macro.name}
      caption={safety === 'Safe' ? null : safety}
      label={`Run ${macro.name}, ${safety}`}
      onPress={() => runMacro(macro)}
      style={style}
    />
  );
}

export default function MacrosTile({width, height}) {
  const macros = useMacrosStore(state => state.items).filter(
    macro => computeStoredSafety(macro) !== 'Guarded',
  );
  const keyStyle = {
    width: Math.floor(
      width / countCellsPerRow(width, TILE_TYPES.macros.minCellWidth),
    ),
    height: Math.min(height, 50),
  };

  if (macros.length === 0) {
    return (
      <TileMessage>
        Safe and Caution macros from the Macros tab appear here.
      </TileMessage>
    );
  }
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.keys}>
      {macros.map(macro => (
        <MacroKey key={macro.id} macro={macro} style={keyStyle} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keys: {flexDirection: 'row', flexWrap: 'wrap'},
});
