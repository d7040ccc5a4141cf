import {StyleSheet, useWindowDimensions} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {COLORS} from '../constants/colors';

const RING_SPACING = 46;

/** Concentric wavefronts that spread from the top right corner of a screen. */
export default function WaveTexture() {
  const {width, height} = useWindowDimensions();
  const ringCount = Math.ceil(Math.hypot(width, height) / RING_SPACING);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <G fill="none" stroke={COLORS.text} strokeOpacity={0.05}>
        {Array.from({length: ringCount}, (_, index) => (
          <Circle
            key={index}
            cx={width}
            cy={0}
            r={(index + 1) * RING_SPACING}
          />
        ))}
      </G>
    </Svg>
  );
}
