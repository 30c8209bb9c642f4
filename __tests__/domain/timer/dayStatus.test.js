import { DayStatus } from '../../../constants/timer';
import { advanceTimer } from '../../../domain/timer/advanceTimer';
import { endDay } from '../../../domain/timer/commands';
import { getDayStatus, getDisplayedDate } from '../../../domain/timer/dayStatus';
import { getNextStartMs } from '../../../domain/timer/dayWindow';
import {
  applyAt,
  buildIdleState,
  buildRun,
  buildSettings,
  TEST_DATE,
  toTimeMs,
} from '../../../test/builders';

const NEXT_DATE = '2027-01-12';

test.each([
  ['08:59', DayStatus.BEFORE_WINDOW],
  ['09:00', DayStatus.IDLE],
  ['16:36', DayStatus.AFTER_WINDOW],
])('without a run, the status at %s is %s', (time, expectedStatus) => {
  expect(getDayStatus(buildIdleState(), toTimeMs(time))).toBe(expectedStatus);
});

test.each([
  ['16:35', TEST_DATE, DayStatus.DONE_EARLY],
  ['23:59', TEST_DATE, DayStatus.DONE],
  ['00:00', NEXT_DATE, DayStatus.BEFORE_WINDOW],
])('after End day, the status at %s on %s is %s', (time, date, expectedStatus) => {
  const state = applyAt(buildRun(), '10:00', endDay);

  expect(getDayStatus(state, toTimeMs(time, date))).toBe(expectedStatus);
});

describe('a run that ends at 00:02', () => {
  const running = buildRun({
    settings: { startTime: '20:00', endTime: '23:59' },
    startTime: '23:32',
  });
  const finished = advanceTimer(running, toTimeMs('00:02', NEXT_DATE));

  test('keeps its start date on screen while it is open', () => {
    expect(getDisplayedDate(running, toTimeMs('00:01', NEXT_DATE))).toBe(TEST_DATE);
  });

  test('shows Done until the next window opens', () => {
    expect(getDayStatus(finished, toTimeMs('19:59', NEXT_DATE))).toBe(DayStatus.DONE);
  });

  test('gives way to Idle when the next window opens', () => {
    expect(getDayStatus(finished, toTimeMs('20:00', NEXT_DATE))).toBe(DayStatus.IDLE);
  });
});

describe('getNextStartMs', () => {
  test('before the window it is today', () => {
    expect(getNextStartMs(buildSettings(), toTimeMs('08:00'))).toBe(toTimeMs('09:00'));
  });

  test('after the window it is tomorrow', () => {
    expect(getNextStartMs(buildSettings(), toTimeMs('16:36'))).toBe(toTimeMs('09:00', NEXT_DATE));
  });

  test('it skips days off', () => {
    const settings = buildSettings({ workingDays: [1, 2, 3, 4, 5] });

    expect(getNextStartMs(settings, toTimeMs('18:00', '2027-01-15'))).toBe(
      toTimeMs('09:00', '2027-01-18'),
    );
  });

  test('it keeps the wall-clock time across a daylight saving change', () => {
    expect(getNextStartMs(buildSettings(), toTimeMs('18:00', '2027-03-27'))).toBe(
      toTimeMs('09:00', '2027-03-28'),
    );
  });
});
