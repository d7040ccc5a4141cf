import {Linking, Platform} from 'react-native';
import ActionCard from '../../components/layout/ActionCard';

const INSTRUCTIONS = Platform.select({
  ios: 'In Settings, open ShackDial and turn on Local Network.',
  default:
    'In Settings, open ShackDial’s permissions and allow network access or Nearby devices.',
});

/** iOS cannot report a denial, so this also shows when the permission is unknown. */
export default function PermissionGuidance({isDenied = false}) {
  return (
    <ActionCard
      title={
        isDenied ? 'Local network access is off' : 'Is local network access on?'
      }
      message={`ShackDial needs it to find and control your radio. ${INSTRUCTIONS}`}
      actionTitle="Open system settings"
      onAction={() => Linking.openSettings()}
    />
  );
}
