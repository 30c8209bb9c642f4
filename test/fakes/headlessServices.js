import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeClock } from './clock';
import { createFakeDeviceSettings } from './deviceSettings';
import { createFakeDialogs } from './dialogs';
import { createFakeFileSystem } from './fileSystem';
import { createFakeId } from './ids';
import { createFakeNotifier } from './notifier';
import { createFakeSharing } from './sharing';
import { createFakeSoundAndHaptics } from './soundAndHaptics';
import { createMemoryStorage } from './storage';

/** Every service except TimePicker, so that Node-only tests can import this module. */
export function createHeadlessFakeServices(overrides = {}) {
  const clock = overrides.clock ?? createFakeClock();

  return {
    clock,
    createId: createFakeId,
    storage: createMemoryStorage(),
    notifier: createFakeNotifier({ clock }),
    soundAndHaptics: createFakeSoundAndHaptics(),
    dialogs: createFakeDialogs(),
    sharing: createFakeSharing(),
    fileSystem: createFakeFileSystem(),
    deviceSettings: createFakeDeviceSettings(),
    appLifecycle: createFakeAppLifecycle(),
    ...overrides,
  };
}
