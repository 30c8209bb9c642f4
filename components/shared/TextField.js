import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, textStyles } from '../../design';
import { Section } from '../ui';
import { FieldError } from './FieldError';

/** counter is text such as "7/40"; leading sits before the input. Other props go to TextInput. */
export function TextField({
  label,
  counter,
  error,
  leading,
  multiline = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = multiline ? textStyles.body : textStyles.bodyStrong;
  const validBorderColor = isFocused ? colors.text : colors.outline;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Section title={label} detail={counter}>
      <View style={styles.row}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          multiline={multiline}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.text}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline && styles.multiline,
            {
              fontFamily,
              fontSize,
              color: colors.text,
              backgroundColor: colors.card,
              borderColor: error ? colors.danger : validBorderColor,
            },
          ]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    // The border already shows focus, and an outline would cover its error color.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});
