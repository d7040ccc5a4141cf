import {useServices} from '../hooks/useServices';
import {useRadioStore} from '../store/radioStores';
import ChoiceField from './controls/ChoiceField';

export default function StationChoice({label}) {
  const {session} = useServices();
  const {stations, station} = useRadioStore();
  const namesById = new Map(
    stations.map(({clientId, name}) => [clientId, name || 'Unnamed station']),
  );
  return (
    <ChoiceField
      label={label}
      options={[...namesById.keys()]}
      formatOption={clientId => namesById.get(clientId)}
      columnCount={1}
      value={station?.clientId}
      onChange={session.chooseStation}
    />
  );
}
