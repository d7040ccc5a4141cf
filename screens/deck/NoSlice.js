import {ScrollView} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import EmptyState from '../../components/base/EmptyState';
import ActionButton from '../../components/controls/ActionButton';
import StationChoice from '../../components/StationChoice';
import {resetNavigation} from '../../hooks/useSessionNavigation';
import {useRadioStore, useSessionStore} from '../../store/radioStores';

function NoSliceReason() {
  const hasRadio = useSessionStore(({radio}) => radio !== null);
  const {stations, station} = useRadioStore();

  if (!hasRadio) {
    return (
      <EmptyState
        icon="radio"
        title="No radio connected"
        message="The Deck needs a radio. Every other tab works without one.">
        <ActionButton
          title="Choose a radio"
          tone="primary"
          onPress={() => resetNavigation('/')}
        />
      </EmptyState>
    );
  }
  if (station) {
    return (
      <EmptyState
        icon="desktop-windows"
        title="No slice is open"
        message="Open a slice in your desktop client or console. It will appear here by itself."
      />
    );
  }
  if (stations.length > 0) {
    return (
      <EmptyState
        icon="devices"
        title="Which station is yours?"
        message="ShackDial controls the slices of one desktop client or console, and remembers your choice.">
        <StationChoice />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="desktop-windows"
      title="Open your desktop client or console"
      message="The radio has no slices without one. The Deck will appear here by itself."
    />
  );
}

/** Explains why there is no slice to control. */
export default function NoSlice() {
  return (
    <ScrollView contentContainerStyle={sharedStyles.list}>
      <NoSliceReason />
    </ScrollView>
  );
}
