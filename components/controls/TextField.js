import {use, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {CARD_RADIUS} from '../../assets/constants/spacing';
import {TEXT_STYLES} from '../../assets/constants/typography';
import {FieldFocusContext} from '../../hooks/useFocusedFieldScroll';
import FieldFrame from './FieldFrame';

export default function TextField({
  label,
  hint,
  error,
  onChange,
  style,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const reportFocus = use(FieldFocusContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    reportFocus?.(inputRef);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.secondaryText}
        cursorColor={COLORS.accent}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.input,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: COLORS.track,
    backgroundColor: COLORS.surface,
    color: COLORS.text,
  },
  multiline: {height: 96, paddingVertical: 12, textAlignVertical: 'top'},
  focused: {borderColor: COLORS.accent},
  invalid: {borderColor: COLORS.errorText},
});
