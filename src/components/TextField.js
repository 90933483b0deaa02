import { countCharacters } from '@gatuo/functions/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { colors, fontFamily, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../theme';
import { Field } from './Field';

export const TEXT_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.foregroundTertiary,
  selectionColor: colors.accent,
};

/**
 * A text input bound to the react-hook-form field `name`. `maxLength` only drives the counter and
 * the message: limiting or rewriting the native value would break Zhuyin composition.
 */
export function TextField({ control, name, label, hint, minLength, maxLength, ...inputProps }) {
  const { t } = useTranslation();
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);

  // `error.type` is a yup test name or the reason code of a server refusal.
  const errorMessage =
    error &&
    t([`validation.${error.type}`, `errors.${error.type}`], { label, minLength, maxLength });

  return (
    <Field
      label={label}
      note={`${characterCount}/${maxLength}`}
      isNoteInvalid={characterCount > maxLength}
      hint={hint}
      errorMessage={errorMessage}
    >
      <TextInput
        ref={registerInput}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...TEXT_INPUT_PROPS}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    fontFamily,
    color: colors.foreground,
    minHeight: sizes.button,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
