import { BreakPrompt, HabitResult } from '../../constants/timer';
import { createBreakReference, getBreakPrompt } from '../../domain/habits/breakHabit';
import { getCurrentPhase } from '../../domain/timer/openRun';
import { isShortBreak } from '../../domain/timer/phases';
import { buildHabit, buildHabits, TEST_DATE, toTimeMs } from '../../test/builders';
import { startRun, stopRunningStores } from '../../test/startStore';

afterEach(stopRunningStores);

function startFirstBreak(habits = buildHabits('A', 'B', 'C')) {
  return startRun({ habits, untilTime: '09:25' });
}

const listBreaks = (app) => app.getState().days[TEST_DATE].phases.filter(isShortBreak);
const listBreakHabitIds = (app) => listBreaks(app).map(({ habitId }) => habitId);
const getPrompt = (app) => getBreakPrompt(app.getState().days[TEST_DATE], app.getState().habits);

function answerFirstBreak(app, habitResult) {
  return app.actions.answerBreak(createBreakReference(TEST_DATE, listBreaks(app)[0]), habitResult);
}

describe('rotation', () => {
  test('unused habits follow the list order and then repeat', async () => {
    const app = await startFirstBreak();

    await app.restart(() => app.clock.setTime(toTimeMs('11:51')));

    expect(listBreakHabitIds(app)).toEqual(['A', 'B', 'C', 'A']);
  });

  test('a never-used habit precedes a used one', async () => {
    const app = await startFirstBreak(
      buildHabits({ id: 'used', lastUsedAt: '2020-01-01T09:00:00.000Z' }, 'new'),
    );

    expect(listBreakHabitIds(app)).toEqual(['new']);
  });

  test('habits rotate although the clock was set back to before their last use', async () => {
    const lastUsedAt = '2028-01-01T09:00:00.000Z';
    const app = await startFirstBreak(
      buildHabits({ id: 'A', lastUsedAt }, { id: 'B', lastUsedAt }),
    );

    await app.advanceTo('10:25');

    expect(listBreakHabitIds(app)).toEqual(['A', 'B', 'A']);
  });

  test('an archived habit is not attached', async () => {
    const app = await startFirstBreak(buildHabits({ id: 'archived', archived: true }, 'B'));

    expect(listBreakHabitIds(app)).toEqual(['B']);
  });

  test('a replaced habit was not used and is next again', async () => {
    const app = await startFirstBreak();

    app.actions.chooseBreakHabit('C');
    await app.advanceTo('09:55');

    expect(listBreakHabitIds(app)).toEqual(['C', 'A']);
  });

  test('a skipped break counts as a use', async () => {
    const app = await startFirstBreak();
    await app.advanceTo('09:26');

    app.actions.skipPhase();
    await app.advanceTo('09:51');

    expect(listBreakHabitIds(app)).toEqual(['A', 'B']);
  });

  test('an archived habit cannot be chosen', async () => {
    const app = await startFirstBreak(buildHabits('A', { id: 'B', archived: true }));

    expect(app.actions.chooseBreakHabit('B')).toBe(false);
  });

  test('a long break has no habit', async () => {
    const app = await startFirstBreak();

    await app.advanceTo('10:55');

    expect(getCurrentPhase(app.getState()).habitId).toBeNull();
  });
});

describe('a change of habits during a break', () => {
  test('attaches a new habit to a break that had none, without moving its end', async () => {
    const app = await startFirstBreak([]);
    const { endsAt } = listBreaks(app)[0];
    const { id, order, archived, createdAt, lastUsedAt, ...fields } = buildHabit();

    app.actions.addHabit(fields);

    expect(listBreaks(app)).toMatchObject([{ habitId: app.getState().habits[0].id, endsAt }]);
  });

  test.each(['archiveHabit', 'deleteHabit'])('%s replaces an unanswered habit', async (action) => {
    const app = await startFirstBreak();

    app.actions[action]('A');

    expect(listBreakHabitIds(app)).toEqual(['B']);
  });

  test.each(['archiveHabit', 'deleteHabit'])('%s keeps an answered habit', async (action) => {
    const app = await startFirstBreak();
    await answerFirstBreak(app, HabitResult.DONE);

    app.actions[action]('A');

    expect(listBreakHabitIds(app)).toEqual(['A']);
  });
});

describe('answers', () => {
  test('no break is marked Done without input', async () => {
    const app = await startFirstBreak();

    await app.advanceTo('17:00');

    expect(new Set(listBreaks(app).map(({ habitResult }) => habitResult))).toEqual(
      new Set([HabitResult.NONE]),
    );
  });

  test('an answer does not carry over to another habit', async () => {
    const app = await startFirstBreak();
    await answerFirstBreak(app, HabitResult.DONE);

    app.actions.chooseBreakHabit('B');

    expect(listBreaks(app)[0].habitResult).toBe(HabitResult.NONE);
  });

  test('choosing the attached habit again keeps its answer', async () => {
    const app = await startFirstBreak();
    await answerFirstBreak(app, HabitResult.DONE);

    app.actions.chooseBreakHabit('A');

    expect(listBreaks(app)[0].habitResult).toBe(HabitResult.DONE);
  });

  test('a break without a habit cannot be answered', async () => {
    expect(await answerFirstBreak(await startFirstBreak([]), HabitResult.DONE)).toBe(false);
  });

  test('clearing the answer of an archived habit attaches the next one', async () => {
    const app = await startFirstBreak();
    await answerFirstBreak(app, HabitResult.DONE);
    app.actions.archiveHabit('A');

    await answerFirstBreak(app, HabitResult.NONE);

    expect(listBreakHabitIds(app)).toEqual(['B']);
  });

  test('an answer for a habit that was replaced is ignored', async () => {
    const app = await startFirstBreak();
    const staleReference = createBreakReference(TEST_DATE, listBreaks(app)[0]);
    app.actions.chooseBreakHabit('B');

    await app.actions.answerBreak(staleReference, HabitResult.DONE);

    expect(listBreaks(app)[0].habitResult).toBe(HabitResult.NONE);
  });
});

describe('prompts', () => {
  test('a dismissed prompt stays dismissed after a restart', async () => {
    const app = await startFirstBreak();
    await app.actions.dismissBreakPrompt(
      createBreakReference(TEST_DATE, listBreaks(app)[0]),
      BreakPrompt.CHOOSE,
    );

    await app.restart();

    expect(getPrompt(app)).toBeNull();
  });

  test('a dismissed choice is still followed by the request for an answer', async () => {
    const app = await startFirstBreak();
    const breakReference = createBreakReference(TEST_DATE, listBreaks(app)[0]);
    await app.actions.dismissBreakPrompt(breakReference, BreakPrompt.CHOOSE);

    await app.advanceTo('09:30');

    expect(getPrompt(app).prompt).toBe(BreakPrompt.ANSWER);
  });

  test('only the latest of several unanswered breaks asks', async () => {
    const app = await startFirstBreak();

    await app.advanceTo('10:40');

    expect(getPrompt(app).phase).toBe(listBreaks(app)[2]);
  });

  test('a break whose habit was deleted does not ask', async () => {
    const app = await startFirstBreak();
    await app.advanceTo('09:30');

    app.actions.deleteHabit('A');

    expect(getPrompt(app)).toBeNull();
  });

  test('a skipped break asks for its answer', async () => {
    const app = await startFirstBreak();
    await app.advanceTo('09:26');

    app.actions.skipPhase();

    expect(getPrompt(app).prompt).toBe(BreakPrompt.ANSWER);
  });

  test('a break that was answered while running does not ask again', async () => {
    const app = await startFirstBreak();
    await answerFirstBreak(app, HabitResult.DONE);

    await app.advanceTo('09:30');

    expect(getPrompt(app)).toBeNull();
  });

  test('a break without a habit does not ask for an answer', async () => {
    const app = await startFirstBreak([]);

    await app.advanceTo('09:30');

    expect(getPrompt(app)).toBeNull();
  });
});
