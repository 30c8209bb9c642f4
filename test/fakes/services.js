import { createHeadlessFakeServices } from './headlessServices';
import { FakeTimePicker } from './TimePicker';

/** Imports React Native. Tests in the Node project use createHeadlessFakeServices. */
export function createFakeServices(overrides = {}) {
  return createHeadlessFakeServices({ TimePicker: FakeTimePicker, ...overrides });
}
