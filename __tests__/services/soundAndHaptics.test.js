import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { AlertKind, Haptic } from '../../constants/notifications';
import { createSoundAndHaptics } from '../../services/soundAndHaptics';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

let audioCalls;
let soundAndHaptics;

beforeEach(() => {
  jest.clearAllMocks();
  audioCalls = [];
  setAudioModeAsync.mockImplementation(async () => audioCalls.push('setAudioMode'));
  createAudioPlayer.mockImplementation(() => ({
    seekTo: async (seconds) => audioCalls.push(`seekTo(${seconds})`),
    play: () => audioCalls.push('play'),
  }));
  soundAndHaptics = createSoundAndHaptics();
});

test('a chime mixes with other audio and respects silent mode', async () => {
  await soundAndHaptics.playChime(AlertKind.BREAK);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
});

test('the audio mode is set before playback', async () => {
  await soundAndHaptics.playChime(AlertKind.BREAK);

  expect(audioCalls).toEqual(['setAudioMode', 'play']);
});

test('a repeated chime rewinds before it plays', async () => {
  await soundAndHaptics.playChime(AlertKind.BREAK);
  await soundAndHaptics.playChime(AlertKind.BREAK);

  expect(audioCalls.slice(-2)).toEqual(['seekTo(0)', 'play']);
});

test('each kind has one player', async () => {
  await soundAndHaptics.playChime(AlertKind.BREAK);
  await soundAndHaptics.playChime(AlertKind.FOCUS);
  await soundAndHaptics.playChime(AlertKind.BREAK);

  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test.each([
  [Haptic.PHASE_CHANGE, 'warning'],
  [Haptic.SUCCESS, 'success'],
])('haptic %s plays notification feedback %s', async (haptic, feedbackType) => {
  await soundAndHaptics.playHaptic(haptic);

  expect(Haptics.notificationAsync.mock.calls).toEqual([[feedbackType]]);
});

test('the selection haptic plays selection feedback', async () => {
  await soundAndHaptics.playHaptic(Haptic.SELECTION);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

describe('failures', () => {
  const error = new Error('The native call failed.');
  let warn;

  beforeEach(() => {
    warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  afterEach(() => warn.mockRestore());

  test('an audio error is logged and does not reject', async () => {
    setAudioModeAsync.mockRejectedValueOnce(error);

    await soundAndHaptics.playChime(AlertKind.BREAK);

    expect(warn).toHaveBeenCalledWith('playChime failed.', error);
  });

  test('a haptics error is logged and does not reject', async () => {
    Haptics.selectionAsync.mockRejectedValueOnce(error);

    await soundAndHaptics.playHaptic(Haptic.SELECTION);

    expect(warn).toHaveBeenCalledWith('playHaptic failed.', error);
  });
});
