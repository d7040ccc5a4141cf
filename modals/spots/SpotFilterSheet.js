import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import Sheet from '../../components/layout/Sheet';
import {useSpotFiltersStore} from '../../store/records/recordStores';
import BandModeFields from './BandModeFields';

const MAX_AGES_MINUTES = [5, 15, 30, 60, 120];

export default function SpotFilterSheet({onClose}) {
  const filters = useSpotFiltersStore();

  function bindFilter(name) {
    return {
      value: filters[name],
      onChange: value => useSpotFiltersStore.setState({[name]: value}),
    };
  }

  return (
    <Sheet title="Filter spots" onClose={onClose}>
      <BandModeFields
        bandsField={bindFilter('bands')}
        modesField={bindFilter('modeGroups')}
      />
      <ChoiceField
        {...bindFilter('maxAgeMinutes')}
        label="Maximum age"
        options={MAX_AGES_MINUTES}
        formatOption={minutes => `${minutes} min`}
        columnCount={5}
      />
      <ActionButton title="Done" tone="primary" onPress={onClose} />
    </Sheet>
  );
}
