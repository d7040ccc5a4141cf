import {StyleSheet, View} from 'react-native';
import {toggleValue} from '../../utils/lists';
import FieldFrame from './FieldFrame';
import KeyButton from './KeyButton';

/** A grid of `options`. An array `value` makes it a multiple choice. */
export default function ChoiceField({
  options,
  value,
  onChange,
  formatOption = String,
  columnCount = 4,
  ...frameProps
}) {
  const isMultiple = Array.isArray(value);
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.grid}>
        {options.map(option => (
          <KeyButton
            key={option}
            title={formatOption(option)}
            role={isMultiple ? 'checkbox' : 'radio'}
            isOn={isMultiple ? value.includes(option) : value === option}
            isRaised
            style={[
              styles.option,
              {width: `${Math.floor(1000 / columnCount) / 10}%`},
            ]}
            onPress={() =>
              onChange(isMultiple ? toggleValue(value, option) : option)
            }
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2},
  option: {height: 48},
});
