import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../assets/constants/colors';
import StyledText from '../../../components/base/StyledText';
import {useSliceProperty, useTuningStepHz} from '../../../hooks/useSlice';
import {formatMegahertz} from '../../../utils/formatting';

// Raleway has no tabular numerals, so each digit gets a cell as wide as the widest.
const DIGIT_WIDTH_EM = 0.71;
const POINT_WIDTH_EM = 0.28;
const GROUP_GAP_EM = 0.12;
export const READOUT_WIDTH_EM =
  8 * DIGIT_WIDTH_EM + POINT_WIDTH_EM + GROUP_GAP_EM;
const NOMINAL_LENGTH = 9;

const Character = memo(function Character({
  character,
  exponent,
  fontSize,
  isStepDigit,
}) {
  const cellStyle = {
    width: fontSize * (character === '.' ? POINT_WIDTH_EM : DIGIT_WIDTH_EM),
    marginLeft: exponent === 2 ? fontSize * GROUP_GAP_EM : 0,
  };
  return (
    <View style={[styles.cell, cellStyle, isStepDigit && styles.stepDigit]}>
      <StyledText
        variant="display"
        color={exponent < 3 ? 'secondaryText' : 'text'}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.12}}>
        {character}
      </StyledText>
    </View>
  );
});

/** The frequency in MHz, with the digit that the tuning step moves underlined. */
export default function FrequencyDigits({fontSize}) {
  const text = formatMegahertz(useSliceProperty('frequencyHz') ?? 0);
  const stepExponent = String(useTuningStepHz()).length - 1;
  // A transverter slice has more digits.
  const fittedFontSize = fontSize * Math.min(NOMINAL_LENGTH / text.length, 1);

  return (
    <View
      accessible
      role="img"
      aria-label={`Frequency ${text} MHz`}
      style={styles.digits}>
      {[...text].map((character, index) => {
        const exponent = text.length - 1 - index;
        return (
          <Character
            key={exponent}
            character={character}
            exponent={exponent}
            fontSize={fittedFontSize}
            isStepDigit={exponent === stepExponent}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: {flexDirection: 'row'},
  cell: {
    alignItems: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  stepDigit: {borderBottomColor: COLORS.accent},
});
