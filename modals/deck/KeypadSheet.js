import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import FieldFrame from '../../components/controls/FieldFrame';
import KeyButton from '../../components/controls/KeyButton';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {useServices} from '../../hooks/useServices';
import {formatMegahertz} from '../../utils/formatting';
import {
  FREQUENCY_INPUT_ERROR,
  parseFrequencyHz,
} from '../../utils/frequencyInput';

const CHARACTERS = [...'123456789.0'];
const MAX_TEXT_LENGTH = 12;
const MIN_THREE_COLUMN_HEIGHT = 500;

export default function KeypadSheet({onClose}) {
  const {deck} = useServices();
  const {height} = useWindowDimensions();
  const form = useForm({text: ''});
  const {text} = form.values;
  const frequencyHz = parseFrequencyHz(text);
  const keyStyle =
    height < MIN_THREE_COLUMN_HEIGHT ? styles.narrowKey : styles.key;

  function submitFrequency() {
    if (form.checkErrors({text: !frequencyHz && FREQUENCY_INPUT_ERROR})) {
      onClose();
      deck.tuneTo({frequencyHz});
    }
  }

  return (
    <Sheet title="Enter a frequency" onClose={onClose}>
      <FieldFrame
        error={form.errors.text}
        hint={
          frequencyHz
            ? `${formatMegahertz(frequencyHz)} MHz`
            : 'In MHz or kHz, such as 14.074 or 14074'
        }>
        <View style={sharedStyles.card}>
          <StyledText
            variant="display"
            color={text ? 'text' : 'secondaryText'}
            isFixed
            aria-live="polite">
            {text || '0'}
          </StyledText>
        </View>
      </FieldFrame>
      <View style={styles.keypad}>
        {CHARACTERS.map(character => (
          <KeyButton
            key={character}
            title={character}
            label={character === '.' ? 'Decimal point' : character}
            variant="title"
            isRaised
            style={keyStyle}
            onPress={() =>
              form.setValue(
                'text',
                (text + character).slice(0, MAX_TEXT_LENGTH),
              )
            }
          />
        ))}
        <KeyButton
          icon="backspace"
          label="Delete last digit"
          isRaised
          style={keyStyle}
          onPress={() => form.setValue('text', text.slice(0, -1))}
        />
      </View>
      <ActionButton title="Tune" tone="primary" onPress={submitFrequency} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keypad: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2},
  key: {width: '33.3%', height: 58},
  narrowKey: {width: '16.6%', height: 44},
});
