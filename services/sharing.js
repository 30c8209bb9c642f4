import * as Sharing from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const CARD_WIDTH_PIXELS = 1080;
const CARD_HEIGHT_PIXELS = 1350;

async function captureCard(viewRef) {
  // view-shot takes the output size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const location = await captureRef(viewRef, {
    format: 'png',
    result: 'tmpfile',
    width: CARD_WIDTH_PIXELS / pixelsPerUnit,
    height: CARD_HEIGHT_PIXELS / pixelsPerUnit,
  });
  // iOS returns a path and Android a URI.
  return location.startsWith('file://') ? location : `file://${location}`;
}

/** Also resolves when the user closes the share sheet without sharing. */
async function shareImage(uri) {
  if (!(await Sharing.isAvailableAsync())) {
    throw Object.assign(new Error('Sharing is unavailable on this device.'), {
      code: 'SHARING_UNAVAILABLE',
    });
  }
  await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export function createSharing() {
  return { captureCard, shareImage };
}
