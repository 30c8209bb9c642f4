import { captureRef } from 'react-native-view-shot';
import { createFakeSharing } from '../../test/fakes/sharing';
import { openDialog } from '../previewStore';

const CAPTURE_OPTIONS = { format: 'png', result: 'data-uri', width: 1080, height: 1350 };

/** Captures the real card and shows the image. The fake's setCaptureError and others still apply. */
export function createPreviewSharing() {
  const sharing = createFakeSharing();

  async function captureCard(viewRef) {
    await sharing.captureCard(viewRef);
    return captureRef(viewRef, CAPTURE_OPTIONS);
  }

  async function shareImage(uri) {
    await sharing.shareImage(uri);
    await openDialog('sharedImage', { uri });
  }

  return { ...sharing, captureCard, shareImage };
}
