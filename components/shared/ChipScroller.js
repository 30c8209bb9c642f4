import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../design';

/** One line of chips that scrolls to the screen's edges from inside the content column. */
export function ChipScroller({ children, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -sizes.screenPadding },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
});
