import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAppLifecycle } from './appLifecycle';
import { createDeviceSettings } from './deviceSettings';
import { createDialogs } from './dialogs';
import { createFileSystem } from './fileSystem';
import { createNotifier } from './notifier/createNotifier';
import { createSharing } from './sharing';
import { createSoundAndHaptics } from './soundAndHaptics';
import { TimePicker } from './TimePicker';

/** Call once, before the first render: it holds the splash screen and registers handlers. */
export function createDeviceServices() {
  const clock = { getNowMs: () => Date.now() };

  return {
    clock,
    createId: randomUUID,
    storage: AsyncStorage,
    notifier: createNotifier({ clock }),
    soundAndHaptics: createSoundAndHaptics(),
    dialogs: createDialogs(),
    sharing: createSharing(),
    fileSystem: createFileSystem(),
    deviceSettings: createDeviceSettings(),
    appLifecycle: createAppLifecycle(),
    TimePicker,
  };
}
