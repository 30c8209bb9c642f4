import { createContext, Fragment, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOverlaysContext = createContext(null);
const HasModalContext = createContext(false);

/**
 * Draws every Overlay above children, tab bar included. While one is modal, screen readers reach
 * only the overlays, so a snackbar stays usable beside a sheet.
 */
export function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState({});
  const modalFirstEntries = Object.entries(overlays).sort(
    ([, first], [, second]) => Number(second.isModal) - Number(first.isModal),
  );
  const hasModal = modalFirstEntries.some(([, overlay]) => overlay.isModal);

  return (
    <SetOverlaysContext value={setOverlays}>
      <View
        collapsable={false}
        importantForAccessibility={hasModal ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      <View collapsable={false} accessibilityViewIsModal={hasModal} style={styles.layer}>
        <HasModalContext value={hasModal}>
          {modalFirstEntries.map(([id, overlay]) => (
            <Fragment key={id}>{overlay.children}</Fragment>
          ))}
        </HasModalContext>
      </View>
    </SetOverlaysContext>
  );
}

/** Renders children in the OverlayHost. They see the host's contexts, not the calling screen's. */
export function Overlay({ isModal = false, children }) {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);

  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: { isModal, children } }));
  }, [id, isModal, children, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays(({ [id]: removedOverlay, ...otherOverlays }) => otherOverlays),
    [id, setOverlays],
  );

  return null;
}

/** For the children of an Overlay: returns whether a modal overlay is open. */
export function useHasModalOverlay() {
  return useContext(HasModalContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
