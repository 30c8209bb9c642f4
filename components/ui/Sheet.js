import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, radii, sizes, spacing } from '../../design';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay, useIsOverlayExiting } from './Overlay';
import { Text } from './Text';
import { useAndroidBackButton } from './useAndroidBackButton';

// BottomSheet takes component types, and a new type would remount its subtree. The footer content
// therefore arrives through a context.
const FooterContext = createContext(null);
const IsOpenContext = createContext(false);

/** Enough rows to fill a sheet on a phone. */
const INITIAL_ROW_COUNT = 14;

function SheetFooter(footerProps) {
  return <BottomSheetFooter {...footerProps}>{useContext(FooterContext)}</BottomSheetFooter>;
}

function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
    />
  );
}

function SheetBackground({ style }) {
  const { colors } = useTheme();

  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();

  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function SheetContent({
  title,
  label = title,
  detail,
  footer,
  initialScrollOffset = 0,
  onClose,
  children,
}) {
  const sheetRef = useRef(null);
  const scrollRef = useRef(null);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [hostWidth, setHostWidth] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.md;
  const [isOpen, setIsOpen] = useState(false);
  const isExiting = useIsOverlayExiting();
  const handleClose = isExiting ? undefined : onClose;
  useAndroidBackButton(handleClose);

  useEffect(() => {
    if (isExiting) {
      sheetRef.current.forceClose({ duration: durationsMs.normal });
    }
  }, [isExiting]);

  // The library locks the scroll position until the sheet has opened.
  useEffect(() => {
    if (isOpen && initialScrollOffset > 0) {
      scrollRef.current.scrollTo({ y: initialScrollOffset });
    }
  }, [isOpen, initialScrollOffset]);

  const footerElement = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { backgroundColor: colors.card, paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={isExiting}
      onAccessibilityEscape={handleClose}
      onLayout={(event) => setHostWidth(event.nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <FooterContext value={footerElement}>
        <BottomSheet
          ref={sheetRef}
          // The default, true, hides the sheet's children from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + sizes.button + spacing.lg}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          onClose={handleClose}
          onChange={(index) => setIsOpen(index === 0)}
          style={{ marginHorizontal: Math.max(hostWidth - sizes.maxContentWidth, 0) / 2 }}
        >
          <BottomSheetScrollView ref={scrollRef}>
            <View
              style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
            >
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
              <IsOpenContext value={isOpen}>{children}</IsOpenContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
      <DoubleTapGuard key={isExiting} />
    </View>
  );
}

/**
 * Open while mounted, above the tab bar but below native modals. It is as tall as its content, up
 * to the space that a Snackbar needs; then children scroll above footer. onClose must unmount it.
 * label names a sheet that has no title.
 */
export function Sheet(props) {
  return (
    <Overlay isModal exitDurationMs={durationsMs.slow}>
      <SheetContent {...props} />
    </Overlay>
  );
}

/** A list for a Sheet. The rows that start off screen mount after the sheet has opened. */
export function SheetList({ items, renderItem, ...viewProps }) {
  const isOpen = useDeferredValue(useContext(IsOpenContext));
  const mountedItems = isOpen ? items : items.slice(0, INITIAL_ROW_COUNT);

  return <View {...viewProps}>{mountedItems.map(renderItem)}</View>;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleBar: { width: 40, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.md },
});
