import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getToneColor, maxFontScales, textStyles } from '../../design';

/** variant is a key of textStyles. Set tabular on figures that change or align in columns. */
export function Text({
  variant = 'body',
  tone = 'primary',
  align = 'left',
  tabular,
  maxFontSizeMultiplier = maxFontScales[variant],
  style,
  ...textProps
}) {
  const { colors, fontScale } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyles[variant],
        { color: getToneColor(colors, tone), textAlign: align },
        (tabular || variant === 'countdown') && styles.tabular,
        fontScale > maxFontSizeMultiplier && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Android limits fontSize by maxFontSizeMultiplier, but scales lineHeight without a limit.
  naturalLineHeight: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
