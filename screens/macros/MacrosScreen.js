import {router, useLocalSearchParams} from 'expo-router';
import {StyleSheet} from 'react-native';
import {GAP} from '../../assets/constants/spacing';
import ActionButton from '../../components/controls/ActionButton';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import {useServices} from '../../hooks/useServices';
import {isUnfinishedItem} from '../../services/macros/queueRunner';
import {useQueueStore} from '../../store/radioStores';
import MacroList from './MacroList';
import QueueList from './QueueList';

export default function MacrosScreen() {
  const {macroQueue} = useServices();
  const {view = 'macros'} = useLocalSearchParams();
  const unfinishedCount = useQueueStore(
    ({items}) => items.filter(isUnfinishedItem).length,
  );
  const isKeyed = useQueueStore(queue => queue.isKeyed);

  return (
    <Screen>
      <TabHeader
        title={view === 'queue' ? 'Queue' : 'Macros'}
        segments={{
          macros: 'Macros',
          queue: unfinishedCount > 0 ? `Queue (${unfinishedCount})` : 'Queue',
        }}
        value={view}
        onChange={segment => router.setParams({view: segment})}
      />
      {isKeyed && (
        <ActionButton
          title="Stop transmitting"
          icon="stop-circle"
          tone="danger"
          onPress={macroQueue.stopTransmitting}
          style={styles.stop}
        />
      )}
      {view === 'queue' ? <QueueList /> : <MacroList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stop: {minHeight: 60, marginBottom: GAP},
});
