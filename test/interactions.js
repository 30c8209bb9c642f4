import { act, fireEvent, screen } from '@testing-library/react-native';

const PRESSABLE_ROLES = /^(button|checkbox|radio|switch|link)$/;

/** Runs pending promises and zero-delay timers. The clock does not move. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** target is an element, or the accessible name (string or RegExp) of exactly one control. */
export async function press(target) {
  const isName = typeof target === 'string' || target instanceof RegExp;
  fireEvent.press(isName ? screen.getByRole(PRESSABLE_ROLES, { name: target }) : target);
  await flushUpdates();
}

/** title is Today, Habits, Stats or Settings. */
export async function openTab(title) {
  await press(screen.getByTestId(`${title} tab`));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Sets the TimeField with the given label to timeOfDay ("HH:mm"). */
export async function pickTime(label, timeOfDay) {
  await press(new RegExp(`^${label}, `));
  await enterText('Time', timeOfDay);
  await press('Done');
}
