import '../../test/native/notificationModules';

import { createDeviceServices } from '../../services/createDeviceServices';
import { createFakeServices } from '../../test/fakes/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('react-native-view-shot', () => ({}));

const deviceServices = createDeviceServices();
const fakeServices = createFakeServices();

test('the device and the fakes provide the same services', () => {
  expect(Object.keys(fakeServices).sort()).toEqual(Object.keys(deviceServices).sort());
});

test.each(Object.keys(deviceServices).filter((name) => name !== 'storage'))(
  'the fake %s has every member of the adapter',
  (name) => {
    expect(Object.keys(fakeServices[name])).toEqual(
      expect.arrayContaining(Object.keys(deviceServices[name])),
    );
  },
);

test.each([
  ['device', deviceServices.storage],
  ['fake', fakeServices.storage],
])('%s multiGet returns pairs, with null for a missing key', async (name, storage) => {
  await storage.setItem('habits', '[]');

  expect(await storage.multiGet(['habits', 'missing'])).toEqual([
    ['habits', '[]'],
    ['missing', null],
  ]);
});

test('the clock reads the system time', () => {
  jest.useFakeTimers({ now: 1234 });

  expect(deviceServices.clock.getNowMs()).toBe(1234);
});

test('createId returns a native UUID', () => {
  expect(deviceServices.createId()).toBe('native-uuid');
});
