import { memoizeBySource } from '../../utils/memoize';

const createResult = memoizeBySource((source, ...parameters) => ({ source, parameters }));

test('the same source and equal parameters return the cached result', () => {
  const source = {};

  expect(createResult(source, 'a', [1, 2])).toBe(createResult(source, 'a', [1, 2]));
});

test('an equal source with another identity is calculated again', () => {
  expect(createResult({}, 'a')).not.toBe(createResult({}, 'a'));
});

test('different parameters are calculated again', () => {
  const source = {};

  expect(createResult(source, 1, 23)).not.toBe(createResult(source, 12, 3));
});
