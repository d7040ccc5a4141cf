import {useState} from 'react';
import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/controls/TextField';
import {useSpotFiltersStore} from '../../store/records/recordStores';
import FilterChips from './FilterChips';
import SpotList from './SpotList';

/** With a `goal`, it lists the spots that the goal needs. */
export default function SpotsView({goal}) {
  const filters = useSpotFiltersStore();
  // null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;

  return (
    <>
      <View style={sharedStyles.row}>
        {isSearching ? (
          <TextField
            aria-label="Search callsigns"
            placeholder="Search callsigns"
            value={searchText}
            onChange={setSearchText}
            autoCapitalize="characters"
            autoFocus
            style={sharedStyles.fill}
          />
        ) : (
          <FilterChips goal={goal} />
        )}
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      </View>
      {/* The key starts a changed selection at the top, with no frozen rows. */}
      <SpotList
        key={JSON.stringify([filters, searchText, goal?.id])}
        searchText={searchText ?? ''}
        goalId={goal?.id}
        onClearSearch={() => setSearchText(null)}
      />
    </>
  );
}
