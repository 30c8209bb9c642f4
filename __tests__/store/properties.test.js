import * as fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { PhaseOutcome } from '../../constants/timer';
import { advanceTimer } from '../../domain/timer/advanceTimer';
import { hasEnded } from '../../domain/timer/phases';
import { buildHabits, toTimeMs } from '../../test/builders';
import { actionsArbitrary, applyRandomAction, settingsArbitrary } from '../../test/randomActions';
import { startStore, stopRunningStores } from '../../test/startStore';

const RUN_OPTIONS = { seed: 20270111, numRuns: 60 };

afterEach(stopRunningStores);

/** Asserts check(app) after every action of each generated sequence. */
function assertAfterEachAction(check) {
  const property = fc.asyncProperty(
    settingsArbitrary,
    actionsArbitrary,
    async (settings, actions) => {
      const app = await startStore({ settings, habits: buildHabits('A', 'B', 'C') });
      await app.actions.startDay();
      for (const action of actions) {
        await applyRandomAction(app, action);
        await check(app);
      }
    },
  );
  return fc.assert(property, RUN_OPTIONS);
}

function listPhases({ days }) {
  return Object.keys(days)
    .sort()
    .flatMap((date) => days[date].phases);
}

test('one large time step equals many small ones', () =>
  assertAfterEachAction((app) => {
    const startMs = app.clock.getNowMs();
    const endMs = startMs + 6 * HOUR_MS;
    let steppedState = app.getState();
    for (let nowMs = startMs; nowMs <= endMs; nowMs += 3 * MINUTE_MS) {
      steppedState = advanceTimer(steppedState, nowMs);
    }

    expect(advanceTimer(app.getState(), endMs)).toEqual(steppedState);
  }));

test('a restart from storage changes nothing', () =>
  assertAfterEachAction(async (app) => {
    const { settings, habits, timer, days } = app.getState();
    const notifications = app.notifier.getScheduledNotifications();

    await app.restart();
    await Promise.all(Object.keys(days).map(app.actions.loadDay));

    expect(app.getState()).toMatchObject({ settings, habits, timer, days, launchProblems: [] });
    expect(app.notifier.getScheduledNotifications()).toEqual(notifications);
  }));

test('phases never overlap', () =>
  assertAfterEachAction((app) => {
    const instants = listPhases(app.getState()).flatMap(({ startedAt, endsAt }) => [
      startedAt,
      endsAt,
    ]);

    expect(instants).toEqual([...instants].sort());
  }));

test('lastUsedAt of each habit is the end of its last remaining break', () =>
  assertAfterEachAction((app) => {
    const endedPhases = listPhases(app.getState()).filter(hasEnded);

    for (const { id, lastUsedAt } of app.getState().habits) {
      expect(lastUsedAt).toBe(
        endedPhases.findLast(({ habitId }) => habitId === id)?.endsAt ?? null,
      );
    }
  }));

test('the pending phase notifications equal the phase ends that then occur', () => {
  const property = fc.asyncProperty(
    settingsArbitrary,
    actionsArbitrary,
    async (settings, actions) => {
      const app = await startStore({ settings, habits: buildHabits('A', 'B', 'C') });
      await app.actions.startDay();
      for (const action of actions) {
        await applyRandomAction(app, action);
      }
      await app.advanceToMs(app.clock.getNowMs() + 1000);
      const pending = app.notifier.getScheduledNotifications();
      const pendingEnds = pending.filter(({ id }) => id.startsWith('phase:'));
      const endedIds = listPhases(app.getState())
        .filter(hasEnded)
        .map(({ id }) => id);

      await app.advanceToMs(toTimeMs('12:00', '2027-03-01'));

      const actualEnds = listPhases(app.getState())
        .filter(({ id, outcome }) => !endedIds.includes(id) && outcome === PhaseOutcome.COMPLETED)
        .map(({ id, endsAt }) => ({ id: `phase:${id}`, fireAt: Date.parse(endsAt) }));
      const isAtLimit = pending.length === 60;
      expect(pendingEnds.map(({ id, fireAt }) => ({ id, fireAt }))).toEqual(
        isAtLimit ? actualEnds.slice(0, pendingEnds.length) : actualEnds,
      );
    },
  );
  return fc.assert(property, { ...RUN_OPTIONS, numRuns: 200 });
});
