import {useIsFocused} from 'expo-router';
import ActionButton from '../../../components/controls/ActionButton';
import IconButton from '../../../components/controls/IconButton';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import {useBackButton} from '../../../hooks/useBackButton';
import AddTileSheet from '../../../modals/deck/AddTileSheet';
import {saveLayoutTiles} from '../../../store/records/layoutActions';
import {confirmDiscard} from '../../../store/useConfirmationStore';
import {setLayoutDraft} from '../../../store/useLayoutDraftStore';
import {openSheet} from '../../../store/useSheetStore';
import TileGrid from '../TileGrid';
import EditableTile from './EditableTile';

/** Edit mode. It mounts no working tile, so no touch can reach the radio. */
export default function LayoutEditor({draft, savedLayout}) {
  async function cancelEditing() {
    if (draft.tiles === savedLayout.tiles || (await confirmDiscard())) {
      setLayoutDraft(null);
    }
  }

  function saveDraft() {
    saveLayoutTiles(draft);
    setLayoutDraft(null);
  }

  useBackButton(cancelEditing, useIsFocused());

  return (
    <>
      <ScreenHeader title={`Edit ${draft.name}`}>
        <IconButton
          icon="add"
          label="Add tile"
          color="accent"
          onPress={() => openSheet(AddTileSheet, {layout: draft})}
        />
        <ActionButton title="Cancel" isCompact onPress={cancelEditing} />
        <ActionButton
          title="Save"
          tone="primary"
          isCompact
          onPress={saveDraft}
        />
      </ScreenHeader>
      <TileGrid layout={draft} TileComponent={EditableTile} />
    </>
  );
}
