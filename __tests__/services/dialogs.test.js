import { Alert } from 'react-native';

import { createDialogs } from '../../services/dialogs';

function openDialog(request) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = createDialogs().confirm({
    title: 'End day?',
    message: 'The timer stops.',
    confirmLabel: 'End day',
    ...request,
  });
  const [title, message, [cancelButton, confirmButton], options] = alert.mock.lastCall;
  return { answer, title, message, cancelButton, confirmButton, options };
}

test('the alert has the title, message and labels', () => {
  expect(openDialog()).toMatchObject({
    title: 'End day?',
    message: 'The timer stops.',
    cancelButton: { text: 'Cancel', style: 'cancel' },
    confirmButton: { text: 'End day', style: 'default' },
  });
});

test('a destructive request styles the confirm button', () => {
  expect(openDialog({ destructive: true }).confirmButton.style).toBe('destructive');
});

test('the confirm button resolves with true', async () => {
  const { answer, confirmButton } = openDialog();

  confirmButton.onPress();

  expect(await answer).toBe(true);
});

test('the cancel button resolves with false', async () => {
  const { answer, cancelButton } = openDialog();

  cancelButton.onPress();

  expect(await answer).toBe(false);
});

test('a dismissal resolves with false', async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
