import * as Sharing from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createSharing } from '../../services/sharing';
import { describeOnPlatform } from '../../test/native/platforms';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CARD_URI = 'file:///cache/card.png';
const viewRef = { current: {} };
const sharing = createSharing();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(CARD_URI);
  Sharing.isAvailableAsync.mockResolvedValue(true);
});

describeOnPlatform('ios', () => {
  test('the capture size is in points', async () => {
    await sharing.captureCard(viewRef);

    expect(captureRef.mock.calls).toMatchObject([
      [viewRef, { format: 'png', width: 360, height: 450 }],
    ]);
  });

  test('the captured path becomes a file URI', async () => {
    captureRef.mockResolvedValue('/private/var/ReactNative/card.png');

    expect(await sharing.captureCard(viewRef)).toBe('file:///private/var/ReactNative/card.png');
  });
});

describeOnPlatform('android', () => {
  test('the capture size is in pixels', async () => {
    await sharing.captureCard(viewRef);

    expect(captureRef.mock.calls).toMatchObject([
      [viewRef, { format: 'png', width: 1080, height: 1350 }],
    ]);
  });

  test('the captured URI is returned unchanged', async () => {
    expect(await sharing.captureCard(viewRef)).toBe(CARD_URI);
  });
});

test('a failed capture rejects', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(sharing.captureCard(viewRef)).rejects.toThrow('Failed to capture');
});

test('an image is shared with its MIME type and UTI', async () => {
  await sharing.shareImage(CARD_URI);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(CARD_URI, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('shareImage rejects with SHARING_UNAVAILABLE without a share sheet', async () => {
  Sharing.isAvailableAsync.mockResolvedValue(false);

  await expect(sharing.shareImage(CARD_URI)).rejects.toMatchObject({ code: 'SHARING_UNAVAILABLE' });
});

test('a failed share rejects', async () => {
  Sharing.shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));

  await expect(sharing.shareImage(CARD_URI)).rejects.toThrow('Another share request');
});
