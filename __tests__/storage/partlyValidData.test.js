import { DEFAULT_SETTINGS } from '../../constants/settings';
import { TEST_DATE, buildHabits, buildSettings } from '../../test/builders';
import { buildStorage, disposeAll, launchRepository } from '../../test/storageHarness';

afterEach(disposeAll);

describe('a partly valid value', () => {
  async function launchWith(key, json) {
    const storage = buildStorage(undefined, { [key]: JSON.stringify(json) });
    return (await launchRepository(storage)).launchData;
  }

  test('valid habits survive an invalid neighbor', async () => {
    const [first, second] = buildHabits('A', 'B');

    const { habits } = await launchWith('g1:habits', [first, { id: 'C', name: 7 }, null, second]);

    expect(habits).toEqual([first, second]);
  });

  test('valid manual completions survive an invalid neighbor', async () => {
    const { days } = await launchWith('g1:manualCompletions:2027-01', {
      A: 5,
      B: ['?', TEST_DATE],
    });

    expect(days[TEST_DATE].manualCompletions).toEqual([{ habitId: 'B', date: TEST_DATE }]);
  });

  test('an invalid setting falls back alone', async () => {
    const stored = buildSettings({ soundOn: false, focusMinutes: 0 });

    const { settings } = await launchWith('g1:settings', stored);

    expect(settings).toEqual({ ...stored, focusMinutes: DEFAULT_SETTINGS.focusMinutes });
  });

  test('an inverted window falls back to the default window', async () => {
    const { settings } = await launchWith('g1:settings', buildSettings({ startTime: '18:00' }));

    expect(settings).toEqual(buildSettings());
  });

  test('a missing setting loads as its default without a problem', async () => {
    expect(await launchWith('g1:settings', { onboarded: true })).toMatchObject({
      settings: buildSettings(),
      problems: [],
    });
  });
});
