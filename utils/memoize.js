/**
 * Caches calculate(source, ...parameters) for as long as the immutable object source is reachable.
 * source is compared by identity, parameters by their string form.
 */
export function memoizeBySource(calculate) {
  const resultsBySource = new WeakMap();
  return (source, ...parameters) => {
    if (!resultsBySource.has(source)) {
      resultsBySource.set(source, new Map());
    }
    const results = resultsBySource.get(source);
    const cacheKey = parameters.join('|');
    if (!results.has(cacheKey)) {
      results.set(cacheKey, calculate(source, ...parameters));
    }
    return results.get(cacheKey);
  };
}
