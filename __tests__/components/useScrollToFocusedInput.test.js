import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../../components/ui/useScrollToFocusedInput';

/** Returns the ScrollView's scrollTo mock after the keyboard opened for an input at y = 500. */
function showKeyboard({ isInputInside }) {
  const { result } = renderHook(useScrollToFocusedInput);
  const scrollTo = jest.fn();
  result.current.ref.current = { scrollTo };
  result.current.innerViewRef.current = { contains: () => isInputInside };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500) });

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });

  return scrollTo;
}

test('an opening keyboard scrolls to the label of the focused input', () => {
  expect(showKeyboard({ isInputInside: true })).toHaveBeenCalledWith({ y: 452 });
});

test('an input of another screen causes no scroll', () => {
  expect(showKeyboard({ isInputInside: false })).not.toHaveBeenCalled();
});
