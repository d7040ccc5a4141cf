import SectionTitle from '../../components/base/SectionTitle';
import LinkRow from '../../components/controls/LinkRow';
import SwipeToDelete from '../../components/controls/SwipeToDelete';
import LayoutSheet from '../../modals/settings/LayoutSheet';
import NewLayoutSheet from '../../modals/settings/NewLayoutSheet';
import {deleteLayout} from '../../store/records/layoutActions';
import {useLayoutsStore} from '../../store/records/recordStores';
import {openSheet} from '../../store/useSheetStore';
import {formatCount, joinDetails} from '../../utils/formatting';
import {DEVICE_CLASSES} from '../../utils/layouts/layouts';

const ACTIVE_BADGE = {label: 'Active', fill: 'accent'};

export default function LayoutsSection() {
  const layouts = useLayoutsStore(state => state.items);
  const groupedLayouts = DEVICE_CLASSES.flatMap(deviceClass =>
    layouts.filter(layout => layout.deviceClass === deviceClass),
  );
  return (
    <>
      <SectionTitle>Deck layouts</SectionTitle>
      {groupedLayouts.map(layout => (
        <SwipeToDelete key={layout.id} onDelete={() => deleteLayout(layout)}>
          <LinkRow
            title={layout.name}
            detail={joinDetails(
              `For ${layout.deviceClass}s`,
              formatCount(layout.tiles.length, 'tile'),
            )}
            badge={layout.active ? ACTIVE_BADGE : null}
            onPress={() => openSheet(LayoutSheet, {layout})}
          />
        </SwipeToDelete>
      ))}
      <LinkRow
        title="New layout"
        icon="add"
        onPress={() => openSheet(NewLayoutSheet)}
      />
    </>
  );
}
