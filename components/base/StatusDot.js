import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';

/** Decorative: the text beside it states the status. */
export default function StatusDot({color}) {
  return <View style={[styles.dot, {backgroundColor: COLORS[color]}]} />;
}

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: 4},
});
