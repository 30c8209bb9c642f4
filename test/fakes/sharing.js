export const CAPTURED_CARD_URI = 'file:///cache/card.png';

export function createFakeSharing() {
  const capturedViewRefs = [];
  const sharedUris = [];
  let captureError = null;
  let shareError = null;
  let isAvailable = true;

  return {
    async captureCard(viewRef) {
      if (captureError) throw captureError;
      capturedViewRefs.push(viewRef);
      return CAPTURED_CARD_URI;
    },
    async shareImage(uri) {
      if (!isAvailable) {
        throw Object.assign(new Error('Sharing is unavailable on this device.'), {
          code: 'SHARING_UNAVAILABLE',
        });
      }
      if (shareError) throw shareError;
      sharedUris.push(uri);
    },

    getCapturedViewRefs: () => [...capturedViewRefs],
    getSharedUris: () => [...sharedUris],
    /** Pass null to clear the error. */
    setCaptureError(error) {
      captureError = error;
    },
    /** Pass null to clear the error. */
    setShareError(error) {
      shareError = error;
    },
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
  };
}
