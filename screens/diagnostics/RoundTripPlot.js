import {View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {COLORS} from '../../assets/constants/colors';
import StyledText from '../../components/base/StyledText';
import {useElementSize} from '../../hooks/useElementSize';
import {
  ROUND_TRIP_HISTORY_MS,
  useHealthStore,
  useSessionStore,
} from '../../store/radioStores';

const PLOT_HEIGHT = 44;
const MARGIN = 3;
const MIN_FULL_SCALE_MS = 20;

// `position` is 0 at the left edge of the plot and 1 at its right edge.
function placeSessionSamples(samples) {
  const endMs = samples.at(-1)?.atMs;
  return samples.map(({atMs, roundTripMs}) => ({
    position: 1 - (endMs - atMs) / ROUND_TRIP_HISTORY_MS,
    roundTripMs,
  }));
}

function placeProbeSamples(roundTripsMs) {
  return roundTripsMs.map((roundTripMs, index) => ({
    position: index / Math.max(roundTripsMs.length - 1, 1),
    roundTripMs,
  }));
}

/** The last minute's pings of the connected radio, or else those of the check. */
export default function RoundTripPlot({report}) {
  const [{width}, handleLayout] = useElementSize({width: 2 * MARGIN});
  const sessionSamples = useHealthStore(health => health.roundTrips);
  const isSessionTarget = useSessionStore(
    ({radio}) => radio !== null && radio.ip === report.target?.ip,
  );
  const samples = isSessionTarget
    ? placeSessionSamples(sessionSamples)
    : placeProbeSamples(report.roundTripsMs);

  if (samples.length === 0) {
    return null;
  }
  const slowestMs = Math.max(...samples.map(sample => sample.roundTripMs));
  const baselineY = PLOT_HEIGHT - MARGIN;
  const points = samples.map(({position, roundTripMs}) => [
    MARGIN + position * (width - 2 * MARGIN),
    baselineY -
      (roundTripMs / Math.max(slowestMs, MIN_FULL_SCALE_MS)) *
        (baselineY - MARGIN),
  ]);
  const [latestX, latestY] = points.at(-1);

  return (
    <View onLayout={handleLayout}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Line
          x1={0}
          y1={baselineY}
          x2={width}
          y2={baselineY}
          stroke={COLORS.track}
        />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={1.5}
        />
        <Circle cx={latestX} cy={latestY} r={MARGIN} fill={COLORS.accent} />
      </Svg>
      <StyledText variant="caption">
        {isSessionTarget ? 'Last minute' : 'This check'}: slowest {slowestMs} ms
      </StyledText>
    </View>
  );
}
