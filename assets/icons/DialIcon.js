import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {COLORS} from '../constants/colors';

const TICK_COUNT = 36;

function buildTickPath(index) {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const formatPoint = radius =>
    `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(index % 3 === 0 ? 44.5 : 46.5)}L${formatPoint(49)}`;
}

const TICKS_PATH = Array.from({length: TICK_COUNT}, (_, index) =>
  buildTickPath(index),
).join('');

/** The knob, which is also the app's logo. The Deck rotates its own marker. */
export default function DialIcon({size, hasMarker = true}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={`rim${size}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLORS.track} />
          <Stop offset="1" stopColor="#232425" />
        </LinearGradient>
      </Defs>
      <Path
        d={TICKS_PATH}
        stroke="#85888C"
        strokeWidth={0.7}
        strokeLinecap="round"
      />
      <Circle
        cx={50}
        cy={50}
        r={41}
        fill={`url(#rim${size})`}
        stroke="#161616"
        strokeWidth={1}
      />
      <Circle cx={50} cy={50} r={35.5} fill="#313335" />
      {hasMarker && <Circle cx={68.5} cy={31.5} r={4.5} fill={COLORS.accent} />}
    </Svg>
  );
}
