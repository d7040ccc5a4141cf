import {router, useLocalSearchParams} from 'expo-router';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import {useGoalsStore} from '../../store/records/recordStores';
import AwardsView from '../awards/AwardsView';
import SpotsView from './SpotsView';

const SEGMENTS = {spots: 'Spots', awards: 'Awards'};

export default function SpotsScreen() {
  const {view = 'spots', goalId} = useLocalSearchParams();
  const goal = useGoalsStore(({items}) => items.find(({id}) => id === goalId));
  return (
    <Screen>
      <TabHeader
        title={SEGMENTS[view]}
        segments={SEGMENTS}
        value={view}
        onChange={segment =>
          router.setParams({view: segment, goalId: undefined})
        }
      />
      {view === 'awards' ? <AwardsView /> : <SpotsView goal={goal} />}
    </Screen>
  );
}
