import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import IconButton from '../../components/controls/IconButton';
import Sheet from '../../components/layout/Sheet';
import {
  editLayoutDraft,
  useLayoutDraftStore,
} from '../../store/useLayoutDraftStore';
import {formatCount} from '../../utils/formatting';
import {
  findTile,
  getSizeLimits,
  resizeTile,
} from '../../utils/layouts/tileEdits';
import {TILE_TYPES} from '../../utils/layouts/tileTypes';

const DIMENSIONS = [
  {
    key: 'w',
    title: 'Width',
    unit: 'column',
    decreaseLabel: 'Narrower',
    increaseLabel: 'Wider',
  },
  {
    key: 'h',
    title: 'Height',
    unit: 'row',
    decreaseLabel: 'Shorter',
    increaseLabel: 'Taller',
  },
];

export default function ResizeTileSheet({type, onClose}) {
  const draft = useLayoutDraftStore(state => state.draft);
  const tile = findTile(draft, type);
  const limits = getSizeLimits(draft, tile);

  return (
    <Sheet title={`Resize ${TILE_TYPES[type].label}`} onClose={onClose}>
      {DIMENSIONS.map(({key, title, unit, decreaseLabel, increaseLabel}) => {
        const [min, max] = limits[key];
        const changeSize = delta =>
          editLayoutDraft(resizeTile, type, {[key]: delta});
        return (
          <View key={key} style={[sharedStyles.card, sharedStyles.row]}>
            <StyledText
              variant="label"
              aria-live="polite"
              style={sharedStyles.fill}>
              {title}: {formatCount(tile[key], unit)}
            </StyledText>
            <IconButton
              icon="remove"
              color="accent"
              label={decreaseLabel}
              isDisabled={tile[key] <= min}
              onPress={() => changeSize(-1)}
            />
            <IconButton
              icon="add"
              color="accent"
              label={increaseLabel}
              isDisabled={tile[key] >= max}
              onPress={() => changeSize(1)}
            />
          </View>
        );
      })}
      <ActionButton title="Done" tone="primary" onPress={onClose} />
    </Sheet>
  );
}
