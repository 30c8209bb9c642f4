import { createContext, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOverlaysContext = createContext(null);
const HasModalContext = createContext(false);
const IsExitingContext = createContext(false);

function omitOverlay(overlays, id) {
  const { [id]: removedOverlay, ...otherOverlays } = overlays;
  return otherOverlays;
}

function HostedOverlay({ id, overlay: { isExiting = false, exitDurationMs, children } }) {
  const setOverlays = useContext(SetOverlaysContext);

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const removeOverlay = () => setOverlays((overlays) => omitOverlay(overlays, id));
    const timeoutId = setTimeout(removeOverlay, exitDurationMs);
    return () => clearTimeout(timeoutId);
  }, [id, isExiting, exitDurationMs, setOverlays]);

  return <IsExitingContext value={isExiting}>{children}</IsExitingContext>;
}

/**
 * Draws every Overlay above children, tab bar included. While one is modal, screen readers reach
 * only the overlays, so a snackbar stays usable beside a sheet.
 */
export function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState({});
  const modalFirstEntries = Object.entries(overlays).sort(
    ([, first], [, second]) => Number(second.isModal) - Number(first.isModal),
  );
  const hasModal = modalFirstEntries.some(([, overlay]) => overlay.isModal && !overlay.isExiting);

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
            <HostedOverlay key={id} id={id} overlay={overlay} />
          ))}
        </HasModalContext>
      </View>
    </SetOverlaysContext>
  );
}

/**
 * Renders children in the OverlayHost. They see the host's contexts, not the calling screen's.
 * After unmounting, the host keeps them for exitDurationMs, so that they can animate out.
 */
export function Overlay({ isModal = false, exitDurationMs = 0, children }) {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);

  useLayoutEffect(() => {
    const overlay = { isModal, exitDurationMs, children };
    setOverlays((overlays) => ({ ...overlays, [id]: overlay }));

    return () =>
      setOverlays((overlays) =>
        exitDurationMs > 0
          ? { ...overlays, [id]: { ...overlay, isExiting: true } }
          : omitOverlay(overlays, id),
      );
  }, [id, isModal, exitDurationMs, children, setOverlays]);

  return null;
}

/** For the children of an Overlay: returns whether it has unmounted and awaits removal. */
export function useIsOverlayExiting() {
  return useContext(IsExitingContext);
}

/** For the children of an Overlay: returns whether a modal overlay is open. */
export function useHasModalOverlay() {
  return useContext(HasModalContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
