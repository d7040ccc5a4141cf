import StyledText from '../../components/base/StyledText';
import LinkRow from '../../components/controls/LinkRow';
import Sheet from '../../components/layout/Sheet';
import {editLayoutDraft} from '../../store/useLayoutDraftStore';
import {showNotice} from '../../store/useNoticeStore';
import {addTile, findTile} from '../../utils/layouts/tileEdits';
import {TILE_TYPES} from '../../utils/layouts/tileTypes';

export default function AddTileSheet({layout, onClose}) {
  const availableTypes = Object.keys(TILE_TYPES).filter(
    type => !findTile(layout, type),
  );

  function selectType(type) {
    editLayoutDraft(addTile, type);
    showNotice(`${TILE_TYPES[type].label} was added at the end.`);
    onClose();
  }

  return (
    <Sheet title="Add a tile" onClose={onClose}>
      {availableTypes.map(type => (
        <LinkRow
          key={type}
          title={TILE_TYPES[type].label}
          detail={TILE_TYPES[type].description}
          icon="add"
          onPress={() => selectType(type)}
        />
      ))}
      {availableTypes.length === 0 && (
        <StyledText color="secondaryText">
          This layout already has every tile.
        </StyledText>
      )}
    </Sheet>
  );
}
