import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { PhaseOutcome } from '../../constants/timer';
import { advanceTimer } from '../../domain/timer/advanceTimer';
import { hasEnded } from '../../domain/timer/phases';
import { stopRunningStores } from '../../test/startStore';
import { assertStoreProperty } from '../../test/storeProperty';

afterEach(stopRunningStores);

function listPhases({ days }) {
  return Object.keys(days)
    .sort()
    .flatMap((date) => days[date].phases);
}

function listInstants(phases) {
  return phases.flatMap(({ startedAt, endsAt }) => [startedAt, endsAt]);
}

/** A restart unloads the older days, so this reads every day that has a summary again. */
async function loadAllPhases(app) {
  const dates = Object.values(app.getState().summaries).flatMap(Object.keys);
  await Promise.all(dates.map(app.actions.loadDay));
  return listPhases(app.getState());
}

test('one large time step equals many small ones', () =>
  assertStoreProperty({
    allowsClockSetBack: true,
    afterEachAction(app) {
      const startMs = app.clock.getNowMs();
      const endMs = startMs + 6 * HOUR_MS;
      let steppedState = app.getState();
      for (let nowMs = startMs; nowMs <= endMs; nowMs += 3 * MINUTE_MS) {
        steppedState = advanceTimer(steppedState, nowMs);
      }

      expect(advanceTimer(app.getState(), endMs)).toEqual(steppedState);
    },
  }));

test('a restart from storage changes nothing', () =>
  assertStoreProperty({
    async afterEachAction(app) {
      const { settings, habits, timer, days } = app.getState();
      const notifications = app.notifier.getScheduledNotifications();

      await app.restart();
      await Promise.all(Object.keys(days).map(app.actions.loadDay));

      expect(app.getState()).toMatchObject({ settings, habits, timer, days, launchProblems: [] });
      expect(app.notifier.getScheduledNotifications()).toEqual(notifications);
    },
  }));

test('phases never overlap', () =>
  assertStoreProperty({
    async afterEachAction(app) {
      const instants = listInstants(await loadAllPhases(app));

      expect(instants).toEqual([...instants].sort());
    },
  }));

test('the phases of one date never overlap if the clock is set back', () =>
  assertStoreProperty({
    allowsClockSetBack: true,
    afterEachAction(app) {
      for (const { phases } of Object.values(app.getState().days)) {
        expect(listInstants(phases)).toEqual(listInstants(phases).sort());
      }
    },
  }));

test('lastUsedAt of each habit is the end of its last remaining break', () =>
  assertStoreProperty({
    async afterEachAction(app) {
      const endedPhases = (await loadAllPhases(app)).filter(hasEnded);

      for (const { id, lastUsedAt } of app.getState().habits) {
        expect(lastUsedAt).toBe(
          endedPhases.findLast(({ habitId }) => habitId === id)?.endsAt ?? null,
        );
      }
    },
  }));

test('the pending phase notifications equal the phase ends that then occur', () =>
  assertStoreProperty({
    runCount: 200,
    async afterLastAction(app) {
      await app.advanceToMs(app.clock.getNowMs() + SECOND_MS);
      const pending = app.notifier.getScheduledNotifications();
      const pendingEnds = pending.filter(({ id }) => id.startsWith('phase:'));
      const endedIds = listPhases(app.getState())
        .filter(hasEnded)
        .map(({ id }) => id);

      await app.advanceToMs(app.clock.getNowMs() + 30 * DAY_MS);

      const actualEnds = listPhases(app.getState())
        .filter(({ id, outcome }) => !endedIds.includes(id) && outcome === PhaseOutcome.COMPLETED)
        .map(({ id, endsAt }) => ({ id: `phase:${id}`, fireAt: Date.parse(endsAt) }));
      const isAtLimit = pending.length === 60;
      expect(pendingEnds.map(({ id, fireAt }) => ({ id, fireAt }))).toEqual(
        isAtLimit ? actualEnds.slice(0, pendingEnds.length) : actualEnds,
      );
    },
  }));
