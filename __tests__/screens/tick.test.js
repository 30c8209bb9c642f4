import { SECOND_MS } from '../../constants/time';
import * as textModule from '../../components/ui/Text';
import { buildHabits } from '../../test/builders';
import { startDayAt } from '../../test/startDayAt';

// Every component on Today renders a Text, so Text renders reveal which components re-rendered.
const textSpy = jest.spyOn(textModule, 'Text');

async function runFocusUntilTick() {
  const app = await startDayAt('09:00', { habits: buildHabits('A') });
  await app.advanceTo('09:31');
  await app.press('Skipped');
  await app.advanceTime(10 * SECOND_MS);
  return app;
}

function listRenderedTexts() {
  return textSpy.mock.calls.map(([{ children }]) => children);
}

test('a tick re-renders the countdown only', async () => {
  const app = await runFocusUntilTick();
  textSpy.mockClear();

  await app.advanceTime(SECOND_MS);

  expect(listRenderedTexts()).toEqual(['Focus', '23:49', 'Session 2 of 4']);
});

test('a tick re-renders nothing while another tab is open', async () => {
  const app = await runFocusUntilTick();
  await app.openTab('Settings');
  await app.advanceTime(SECOND_MS);
  textSpy.mockClear();

  await app.advanceTime(SECOND_MS);

  expect(listRenderedTexts()).toEqual([]);
});

test('a tick writes nothing to storage', async () => {
  const app = await runFocusUntilTick();
  app.storage.clearLog();

  await app.advanceTime(SECOND_MS);

  expect(app.storage.getWrites()).toEqual([]);
});
