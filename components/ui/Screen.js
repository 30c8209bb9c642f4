import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { LARGE_FONT_SCALE, sizes, spacing } from '../../design';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The centered, padded column of a screen. Use it as the content style of a screen's own list. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: sizes.screenPadding,
};

/**
 * header and footer stay fixed; children scroll between them, 16 points apart. With scroll false,
 * children fill the space without padding, for a list that scrolls itself.
 */
export function Screen({ header, footer, scroll = true, contentStyle, children }) {
  const { colors, fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const focusScrollProps = useScrollToFocusedInput();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // With large text, a fixed header would leave a small screen little room for content.
  const isHeaderFixed = !scroll || fontScale <= LARGE_FONT_SCALE;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.sm,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {/* Android is edge-to-edge and does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && isHeaderFixed && (
          <View style={[contentColumnStyle, styles.header]}>{header}</View>
        )}
        {scroll ? (
          <ScrollView
            {...focusScrollProps}
            // Lets a hardware keyboard scroll a screen that has only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentColumnStyle, styles.content, contentStyle]}
          >
            {!isHeaderFixed && header}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[contentColumnStyle, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
      {!hasTabBar && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xxl },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
});
