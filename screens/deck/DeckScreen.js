import {GAP, SCREEN_PADDING} from '../../assets/constants/spacing';
import Screen from '../../components/layout/Screen';
import {useActiveLayout} from '../../hooks/useActiveLayout';
import {useRadioStore} from '../../store/radioStores';
import {
  setLayoutDraft,
  useLayoutDraftStore,
} from '../../store/useLayoutDraftStore';
import DeckHeader from './DeckHeader';
import NoSlice from './NoSlice';
import LayoutEditor from './editor/LayoutEditor';
import LiveTile from './LiveTile';
import TileGrid from './TileGrid';

export default function DeckScreen() {
  const layout = useActiveLayout();
  const draft = useLayoutDraftStore(state => state.draft);
  const hasSlice = useRadioStore(view => view.selectedSlice !== null);

  return (
    <Screen
      isFullWidth
      padding={layout.deviceClass === 'phone' ? GAP : SCREEN_PADDING}>
      {draft ? (
        <LayoutEditor draft={draft} savedLayout={layout} />
      ) : (
        <>
          <DeckHeader onEdit={() => setLayoutDraft(layout)} />
          {hasSlice ? (
            <TileGrid layout={layout} TileComponent={LiveTile} />
          ) : (
            <NoSlice />
          )}
        </>
      )}
    </Screen>
  );
}
