import { BottomSheetBackdrop, BottomSheetFooter, useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../design';
import { Text } from './Text';

// BottomSheet takes component types, and a new type would remount its subtree. The content of the
// handle and the footer therefore arrives through a context.
export const SheetPartsContext = createContext(null);

export function SheetFooter(footerProps) {
  const { footerElement } = useContext(SheetPartsContext);

  return <BottomSheetFooter {...footerProps}>{footerElement}</BottomSheetFooter>;
}

/** VoiceOver activates the backdrop by tapping its center, which a tall sheet covers. */
export function SheetBackdrop(backdropProps) {
  const { close } = useBottomSheet();
  const insets = useSafeAreaInsets();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => close()}
        style={{ height: insets.top + sizes.button }}
      />
    </BottomSheetBackdrop>
  );
}

export function SheetBackground({ style }) {
  const { colors } = useTheme();

  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

/** The title is part of the handle, so it stays in view and drags the sheet. */
export function SheetHandle() {
  const { colors } = useTheme();
  const { title, detail } = useContext(SheetPartsContext);

  return (
    <View>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
      {Boolean(title) && (
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="label" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handleBar: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
});
