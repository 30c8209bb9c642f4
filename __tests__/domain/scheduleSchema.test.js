import { scheduleSchema } from '../../domain/scheduleSchema';
import { buildSettings } from '../../test/builders';

test.each([
  [{ endTime: '09:00' }, 'The end time must be later than the start time.'],
  [{ endTime: '09:29' }, 'Your day must be at least 30 minutes long.'],
  [
    { endTime: '09:45', focusMinutes: 50 },
    'Your day is too short for one 50-minute focus session.',
  ],
  [{ workingDays: [] }, 'Choose at least one working day.'],
  [{ focusMinutes: 91 }, 'Choose between 10 and 90 minutes.'],
  [{ shortBreakMinutes: 2 }, 'Choose between 3 and 15 minutes.'],
])('%j is rejected with "%s"', (changes, expectedMessage) => {
  expect(() => scheduleSchema.validateSync(buildSettings(changes))).toThrow(expectedMessage);
});

test('a window of exactly 30 minutes with a 30-minute focus is valid', () => {
  expect(scheduleSchema.isValidSync(buildSettings({ endTime: '09:30', focusMinutes: 30 }))).toBe(
    true,
  );
});
