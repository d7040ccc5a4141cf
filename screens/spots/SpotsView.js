import {useState} from 'react';
import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/controls/TextField';
import FilterChips from './FilterChips';
import SpotList from './SpotList';

/** With a `goal`, it lists the spots that the goal needs. */
export default function SpotsView({goal}) {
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
      <SpotList
        searchText={searchText ?? ''}
        goalId={goal?.id}
        onClearSearch={() => setSearchText(null)}
      />
    </>
  );
}
