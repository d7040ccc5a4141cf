import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {COLORS} from '../../assets/constants/colors';

/** A decorative Material icon. `color` is a key of COLORS. */
export default function Icon({name, size = 24, color = 'text'}) {
  return (
    <MaterialIcons name={name} size={size} color={COLORS[color]} aria-hidden />
  );
}
