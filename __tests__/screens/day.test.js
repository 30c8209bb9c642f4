import { screen } from 'expo-router/testing-library';
import { SECOND_MS } from '../../constants/time';
import { buildHabits, buildRun, TEST_DATE } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { startDayAt } from '../../test/startDayAt';

/** Opens the full day of TEST_DATE a month later, when launch does not load it. */
function openPastDay({ manualCompletions = [] } = {}) {
  const { habits, days } = buildRun({ habits: buildHabits('Stretch'), untilTime: '17:00' });
  return renderApp({
    time: '2027-02-11T08:00',
    route: `/day/${TEST_DATE}`,
    habits,
    days: [{ ...days[TEST_DATE], manualCompletions }],
  });
}

test("today's list opens the day's sessions", async () => {
  const app = await startDayAt('09:00');
  await app.advanceTo('09:31');

  await app.press('Correct this day');

  expect(screen).toHavePathname(`/day/${TEST_DATE}`);
});

test('a session that was paused says for how long', async () => {
  const app = await startDayAt('09:00', { habits: buildHabits('Stretch') });
  await app.advanceTo('09:10');
  await app.press('Pause');
  await app.advanceTo('09:40');
  await app.press('Resume');
  await app.advanceTo('09:56');

  await app.press('Go with this habit');

  expect(screen.getByText(/^09:00 – 09:55\s+Paused for 30m$/)).toBeOnTheScreen();
});

test('"I stopped here" after the 14:45 break leaves 10 sessions and 250 minutes', async () => {
  const app = await openPastDay();
  await app.press('Correct the 14:20 session');

  await app.press(/I stopped here/);

  expect(screen.getByLabelText('Sessions: 10')).toBeOnTheScreen();
  expect(screen.getByText('4h 10m of focus')).toBeOnTheScreen();
});

test('the confirmation names how many sessions are removed', async () => {
  const app = await openPastDay();
  await app.press('Correct the 14:20 session');

  await app.press(/I stopped here/);

  expect(app.dialogs.getRequests()[0].message).toContain('3 later sessions');
});

test('Remove session removes one session', async () => {
  const app = await openPastDay();
  await app.press('Correct the 09:30 session');

  await app.press(/Remove session/);

  expect(screen.getByLabelText('Sessions: 12')).toBeOnTheScreen();
});

test('a declined confirmation removes nothing', async () => {
  const app = await openPastDay();
  app.dialogs.setAnswer(false);
  await app.press('Correct the 09:30 session');

  await app.press(/Remove session/);

  expect(screen.getByLabelText('Sessions: 13', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an unanswered break can be answered', async () => {
  const app = await openPastDay();
  await app.press('Stretch, 09:25 break: Done?');

  await app.press('Done');
  await app.advanceTime(SECOND_MS);

  expect(screen.getByLabelText('Habits done: 1 of 10')).toBeOnTheScreen();
});

test('a manual completion is listed and can be removed', async () => {
  const app = await openPastDay({ manualCompletions: [{ habitId: 'Stretch', date: TEST_DATE }] });

  await app.press('Remove completion of Stretch');

  expect(screen.getByLabelText('Habits done: 0 of 10')).toBeOnTheScreen();
});

test('a date without records shows the empty state', async () => {
  await renderApp({ route: '/day/2026-05-04' });

  expect(screen.getByText('Nothing on this day')).toBeOnTheScreen();
});

test('a route with an invalid date opens Today', async () => {
  await renderApp({ route: '/day/2027-02-30' });

  expect(screen).toHavePathname('/');
});
