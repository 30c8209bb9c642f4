import { MAX_HABIT_REMINDERS } from '../../constants/habits';
import { planPhaseNotifications } from '../../notifications/phaseNotifications';
import { planNotifications } from '../../notifications/planNotifications';
import { buildHabits, buildIdleState, buildRun, TEST_DATE, toTimeMs } from '../../test/builders';
import { buildNumberedHabits } from '../../test/habitBuilders';
import { buildSummaries } from '../../test/summaryBuilders';

const STORE_FIELDS = {
  summaries: {},
  testAlertAtMs: null,
  devicePreferences: { uses24HourClock: true },
};

function planAt(time, state) {
  return planNotifications({ ...STORE_FIELDS, ...state }, toTimeMs(time));
}

test('a state that is behind the clock gives no notification for an elapsed phase', () => {
  expect(planAt('10:07', buildRun())[0].fireAt).toBe(toTimeMs('10:25'));
});

test('phases that fill the free slots exactly do not ask to open the app', () => {
  const notifications = planPhaseNotifications({ ...STORE_FIELDS, ...buildRun() }, 26);

  expect(notifications.at(-1).body).not.toContain('Open Interlude');
});

test('a test alert whose time has passed is not planned', () => {
  expect(planAt('09:01', { ...buildIdleState(), testAlertAtMs: toTimeMs('09:00') })).toEqual([]);
});

describe('habit reminders', () => {
  const habit = { id: 'A', reminderTime: '15:00' };

  test.each([
    ['habitAlerts is off', { settings: { habitAlerts: false }, habits: buildHabits(habit) }],
    ['the habit is archived', { habits: buildHabits({ ...habit, archived: true }) }],
  ])('are absent if %s', (_condition, options) => {
    expect(planAt('09:00', buildIdleState(options))).toEqual([]);
  });

  test('are limited to 20 if restored data has more', () => {
    const habits = buildNumberedHabits(MAX_HABIT_REMINDERS + 1, { reminderTime: '15:00' });

    expect(planAt('09:00', buildIdleState({ habits }))).toHaveLength(MAX_HABIT_REMINDERS);
  });

  test('that are dated and exceed the limit keep the soonest dates', () => {
    const habits = buildNumberedHabits(20, { reminderTime: '15:00' });
    const completionCounts = Object.fromEntries(habits.map(({ id }) => [id, 1]));
    const state = {
      ...buildIdleState({ habits, settings: { skipRemindersOnceDone: true } }),
      summaries: buildSummaries({ [TEST_DATE]: { completionCounts } }),
    };

    const fireTimes = planAt('09:00', state).map(({ fireAt }) => fireAt);

    expect(Math.max(...fireTimes)).toBe(toTimeMs('15:00', '2027-01-14'));
  });
});
