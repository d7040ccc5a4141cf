import {router} from 'expo-router';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {sharedStyles} from '../../assets/styles/shared';
import {useClock} from '../../hooks/useClock';
import {useServices} from '../../hooks/useServices';
import {useHealthStore, useSessionStore} from '../../store/radioStores';
import {useAppStore} from '../../store/useAppStore';
import {joinDetails} from '../../utils/formatting';
import StatusDot from '../base/StatusDot';
import StyledText from '../base/StyledText';
import TouchTarget from '../base/TouchTarget';

const AGE_INTERVAL_MS = 500;
const STALE_AGE_MS = 2000;

function describeHealth(roundTripMs, ageMs) {
  const latencyText =
    roundTripMs === undefined ? '– ms' : `${roundTripMs || '<1'} ms`;
  return {
    text: joinDetails(
      latencyText,
      `${(Math.max(ageMs, 0) / 1000).toFixed(1)} s`,
    ),
    color: ageMs < STALE_AGE_MS ? 'success' : 'warning',
  };
}

function describeState(state, hasNetwork) {
  if (state === 'Lost') {
    return {text: hasNetwork ? 'Lost' : 'Lost · no network', color: 'danger'};
  }
  return {
    text: state === 'Connecting' ? 'Connecting' : 'No radio',
    color: 'secondaryText',
  };
}

/** Shows the latency and the age of the last line from the radio. */
export default function HealthChip() {
  const {session} = useServices();
  const state = useSessionStore(snapshot => snapshot.state);
  const hasNetwork = useAppStore(app => app.hasNetwork);
  const roundTripMs = useHealthStore(
    ({roundTrips}) => roundTrips.at(-1)?.roundTripMs,
  );
  const nowMs = useClock(AGE_INTERVAL_MS);
  const {text, color} =
    state === 'Connected'
      ? describeHealth(
          roundTripMs,
          nowMs - (session.getLastLineAtMs() ?? nowMs),
        )
      : describeState(state, hasNetwork);

  return (
    <TouchTarget
      label={`Connection: ${state === 'Connected' ? state : text}`}
      accessibilityHint={`${text}. Opens Diagnostics.`}
      onPress={() => router.navigate('/diagnostics')}
      style={sharedStyles.centered}>
      <View style={styles.chip}>
        <StatusDot color={color} />
        <StyledText variant="caption" color="text" isFixed>
          {text}
        </StyledText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 108,
    height: 32,
    paddingHorizontal: 12,
    borderRadius: 16,
    backgroundColor: COLORS.surface,
  },
});
