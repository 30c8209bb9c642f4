import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { maxFontScales, radii, sizes, textStyles } from '../../design';

/** Calls onChange as soon as the typed number is within limits, and otherwise on blur. */
export function MinutesInput({ label, minutes, limits, onChange }) {
  const { colors, colorScheme, fontScale } = useTheme();
  const [draftText, setDraftText] = useState(null);
  const { fontFamily, fontSize } = textStyles.heading;
  const isWithinLimits = (digits) => Number(digits) >= limits.min && Number(digits) <= limits.max;

  function changeText(text) {
    const digits = text.replace(/\D/g, '');
    if (isWithinLimits(digits)) {
      setDraftText(null);
      onChange(Number(digits));
    } else {
      setDraftText(digits);
    }
  }

  function finishEditing() {
    if (draftText) {
      onChange(Number(draftText));
    }
    setDraftText(null);
  }

  return (
    <TextInput
      aria-label={label}
      value={draftText ?? String(minutes)}
      inputMode="numeric"
      returnKeyType="done"
      maxLength={2}
      selectTextOnFocus
      keyboardAppearance={colorScheme}
      cursorColor={colors.text}
      maxFontSizeMultiplier={maxFontScales.heading}
      onChangeText={changeText}
      onBlur={finishEditing}
      style={[
        styles.input,
        {
          width: sizes.touchTarget * Math.max(fontScale, 1),
          fontFamily,
          fontSize,
          color: colors.text,
          borderColor: colors.outline,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderWidth: 1,
    borderRadius: radii.tile,
    textAlign: 'center',
  },
});
