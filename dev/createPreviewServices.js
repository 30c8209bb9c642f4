import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeServices } from '../test/fakes/services';
import { createMemoryStorage } from '../test/fakes/storage';
import { createFixtureEntries } from './fixtures';
import { openDialog } from './previewStore';
import { createPreviewAppLifecycle } from './standIns/appLifecycle';
import { createPreviewClock } from './standIns/clock';
import { createPreviewDeviceSettings } from './standIns/deviceSettings';
import { createPreviewFileSystem } from './standIns/fileSystem';
import { createPreviewNotifier } from './standIns/notifier';
import { createSessionState } from './standIns/sessionState';
import { createPreviewSharing } from './standIns/sharing';

/** The benchmark supplies the entries, so that its launch time excludes their generation. */
function createFixtureStorage(fixture, nowMs) {
  return createMemoryStorage(globalThis.fixtureEntries ?? createFixtureEntries(fixture, nowMs));
}

export function createPreviewServices(options) {
  const sessionState = createSessionState({ isPersistent: options.fixture === null });
  const clock = createPreviewClock(options, sessionState);
  const notifier = createPreviewNotifier(options, sessionState, clock);
  const appLifecycle = createPreviewAppLifecycle();

  return createFakeServices({
    clock,
    notifier,
    appLifecycle,
    storage: options.fixture
      ? createFixtureStorage(options.fixture, clock.getNowMs())
      : AsyncStorage,
    dialogs: { confirm: (request) => openDialog('confirmation', request) },
    sharing: createPreviewSharing(),
    fileSystem: createPreviewFileSystem(),
    deviceSettings: createPreviewDeviceSettings(options, { notifier, appLifecycle }),
  });
}
