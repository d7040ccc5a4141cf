import {router} from 'expo-router';
import {FlatList, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import EmptyState from '../../components/base/EmptyState';
import ActionButton from '../../components/controls/ActionButton';
import AddButton from '../../components/controls/AddButton';
import {useRadioStore} from '../../store/radioStores';
import {useMacrosStore} from '../../store/records/recordStores';
import {showError} from '../../store/useNoticeStore';
import MacroRow from './MacroRow';

function openNewMacro() {
  router.navigate('/macro-editor');
}

function openMacroFromSlice() {
  if (useRadioStore.getState().selectedSlice) {
    router.navigate('/macro-editor?source=slice');
  } else {
    showError('Connect a radio and open a slice first.');
  }
}

export default function MacroList() {
  const macros = useMacrosStore(state => state.items);
  const hasMacros = macros.length > 0;
  const saveSettingsButton = (
    <ActionButton
      title="Save current settings as a macro"
      onPress={openMacroFromSlice}
    />
  );

  return (
    <View style={sharedStyles.fill}>
      <FlatList
        data={macros}
        renderItem={({item}) => <MacroRow macro={item} />}
        contentContainerStyle={[
          sharedStyles.list,
          hasMacros && sharedStyles.addButtonClearance,
        ]}
        ListFooterComponent={hasMacros ? saveSettingsButton : null}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-play"
            title="No macros yet"
            message="A macro repeats a station action with one tap, such as going to FT8 on 20 m.">
            <ActionButton
              title="New macro"
              tone="primary"
              onPress={openNewMacro}
            />
            {saveSettingsButton}
          </EmptyState>
        }
      />
      {hasMacros && <AddButton label="New macro" onPress={openNewMacro} />}
    </View>
  );
}
