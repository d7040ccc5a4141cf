import {router} from 'expo-router';
import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionCard from '../../components/layout/ActionCard';
import {useServices} from '../../hooks/useServices';
import {useDiscoveryStore} from '../../store/radioStores';
import {useSavedRadiosStore} from '../../store/records/recordStores';
import {useAppStore} from '../../store/useAppStore';
import {getRadioKey, mergeRadioLists} from '../../utils/radios';
import PermissionGuidance from './PermissionGuidance';
import RadioRow from './RadioRow';

export default function RadioList() {
  const {restartDiscovery} = useServices().radio;
  const {radios, hasFailed, permission} = useDiscoveryStore();
  const savedRadios = useSavedRadiosStore(state => state.items);
  const discoveredRadios = useAppStore(app => app.isDemo) ? [] : radios;
  const isEmpty = discoveredRadios.length === 0;
  const isDenied = permission === 'denied';

  return (
    <>
      <View style={sharedStyles.row}>
        <StyledText variant="heading" role="heading" style={sharedStyles.fill}>
          Radios on this network
        </StyledText>
        {!hasFailed && !isDenied && (
          <StyledText variant="caption">Searching…</StyledText>
        )}
      </View>
      {isDenied && <PermissionGuidance isDenied />}
      {mergeRadioLists(savedRadios, discoveredRadios).map(radio => (
        <RadioRow key={getRadioKey(radio)} radio={radio} />
      ))}
      {hasFailed && (
        <ActionCard
          title="Cannot search for radios"
          message="This device would not let ShackDial listen, perhaps because another radio app is open. You can still enter an IP address."
          actionTitle="Search again"
          onAction={restartDiscovery}
        />
      )}
      {isEmpty && (
        <ActionCard
          title="No radios found on this network"
          message="Check that the radio is on and that this device is on the same network, or enter its IP address below."
          actionTitle="Open Diagnostics"
          onAction={() => router.navigate('/diagnostics')}
        />
      )}
      {isEmpty && permission === 'unknown' && <PermissionGuidance />}
    </>
  );
}
