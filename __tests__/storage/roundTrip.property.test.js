import { DataActionStatus } from '../../constants/backup';
import { hasRecords } from '../../domain/days';
import { disposeAll, readEverything } from '../../test/storageHarness';
import { assertStoreProperty } from '../../test/storeProperty';

// Validation must accept everything that the app can write, including after a clock change.

const PROPERTY_OPTIONS = { runCount: 100, allowsClockSetBack: true };

afterEach(disposeAll);

test('a launch loads the state that the store held', () =>
  assertStoreProperty({
    ...PROPERTY_OPTIONS,
    async afterLastAction(app) {
      await app.stop();
      const stored = await readEverything(app.storage.getEntries());
      // A restart unloads the older days.
      await Promise.all(stored.days.map(({ date }) => app.actions.loadDay(date)));
      const { settings, habits, timer, days } = app.getState();
      const dates = Object.keys(days).sort();

      expect(stored).toMatchObject({
        settings,
        habits,
        timer,
        days: dates.map((date) => days[date]).filter(hasRecords),
        problems: [],
      });
    },
  }));

test('a backup that the store wrote is accepted', () =>
  assertStoreProperty({
    ...PROPERTY_OPTIONS,
    async afterLastAction({ actions, fileSystem, stop }) {
      await stop();
      await actions.saveBackup();
      fileSystem.setPickedFile({ name: 'backup.json', text: fileSystem.getWrittenFiles()[0].text });

      expect(await actions.pickBackup()).toMatchObject({ status: DataActionStatus.SUCCEEDED });
    },
  }));
