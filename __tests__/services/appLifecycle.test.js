import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createAppLifecycle } from '../../services/appLifecycle';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const nativeListeners = new Set();

function changeAppState(appState) {
  AppState.currentState = appState;
  nativeListeners.forEach((listener) => listener(appState));
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isActive in state %s is %s', (appState, expected) => {
  changeAppState(appState);

  expect(createAppLifecycle().isActive()).toBe(expected);
});

test('a listener is called once per change between foreground and background', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(changeAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribe(listener);

  unsubscribe();
  changeAppState('background');

  expect(listener).not.toHaveBeenCalled();
});

test('creation holds the splash screen', () => {
  createAppLifecycle();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen hides it', () => {
  createAppLifecycle().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
