import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getToneColor, maxFontScales, textStyles } from '../../design';

/** variant is a key of textStyles. Set tabular on figures that change or align in columns. */
export function Text({
  variant = 'body',
  tone = 'primary',
  align = 'left',
  tabular,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        textStyles[variant],
        { color: getToneColor(colors, tone), textAlign: align },
        (tabular || variant === 'countdown') && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
