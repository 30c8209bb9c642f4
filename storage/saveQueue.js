import { SECOND_MS } from '../constants/time';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Runs storage tasks one at a time, and retries a failed save with exponential backoff.
 * writeChanges resolves to false if it deliberately wrote nothing, and rejects on a failure.
 */
export function createSaveQueue({ writeChanges, onSaveStatus }) {
  let lastTask = Promise.resolve();
  let failureCount = 0;
  let retryTimeout;
  let isDisposed = false;

  function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  function clearFailure() {
    clearTimeout(retryTimeout);
    if (failureCount > 0) {
      failureCount = 0;
      onSaveStatus(false);
    }
  }

  function recordFailure() {
    clearTimeout(retryTimeout);
    if (!isDisposed) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimeout = setTimeout(flush, delayMs);
    }
    failureCount += 1;
    if (failureCount === 1) {
      onSaveStatus(true);
    }
  }

  async function attemptSave() {
    try {
      const isSaved = await writeChanges();
      clearFailure();
      return isSaved;
    } catch {
      recordFailure();
      return false;
    }
  }

  function flush() {
    return enqueue(attemptSave);
  }

  function dispose() {
    isDisposed = true;
    clearTimeout(retryTimeout);
  }

  return { enqueue, flush, dispose };
}
