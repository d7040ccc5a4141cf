import {FlatList} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import EmptyState from '../../components/base/EmptyState';
import ActionButton from '../../components/controls/ActionButton';
import {useServices} from '../../hooks/useServices';
import {isUnfinishedItem} from '../../services/macros/queueRunner';
import {useQueueStore} from '../../store/radioStores';
import QueueRow from './QueueRow';

/** Unfinished items in the order they run, then finished ones, newest first. */
export default function QueueList() {
  const {macroQueue} = useServices();
  const items = useQueueStore(queue => queue.items);
  const finishedItems = items.filter(item => !isUnfinishedItem(item)).reverse();

  return (
    <FlatList
      data={[...items.filter(isUnfinishedItem), ...finishedItems]}
      renderItem={({item}) => (
        <QueueRow item={item} onCancel={macroQueue.cancelItem} />
      )}
      contentContainerStyle={sharedStyles.list}
      ListEmptyComponent={
        <EmptyState
          icon="playlist-add-check"
          title="The queue is empty"
          message="Macros that you run appear here, one at a time."
        />
      }
      ListFooterComponent={
        finishedItems.length > 0 ? (
          <ActionButton
            title="Clear"
            label="Clear finished items"
            onPress={macroQueue.clearFinishedItems}
          />
        ) : null
      }
    />
  );
}
