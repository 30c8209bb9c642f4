import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, sizes, spacing } from '../../design';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay, useIsOverlayExiting } from './Overlay';
import {
  SheetBackdrop,
  SheetBackground,
  SheetFooter,
  SheetHandle,
  SheetPartsContext,
} from './sheetParts';
import { useAndroidBackButton } from './useAndroidBackButton';

const IsOpenContext = createContext(false);

/** Enough rows to fill a sheet on a phone. */
const INITIAL_ROW_COUNT = 14;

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
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationsMs.slow });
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
      scrollRef.current.scrollTo({ y: initialScrollOffset, animated: false });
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
      // A flattened view would not receive the escape gesture.
      collapsable={false}
      onAccessibilityEscape={handleClose}
      onLayout={(event) => setHostWidth(event.nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <SheetPartsContext value={{ title, detail, footerElement }}>
        <BottomSheet
          ref={sheetRef}
          // The default, true, hides the sheet's children from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={animationConfigs}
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
              <IsOpenContext value={isOpen}>{children}</IsOpenContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetPartsContext>
      <DoubleTapGuard key={isExiting} />
    </View>
  );
}

/**
 * Open while mounted, above the tab bar but below native modals. It is as tall as its content, up
 * to the space that a Snackbar needs; then children scroll between title and footer. onClose must unmount it.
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
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.md },
});
