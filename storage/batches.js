export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Calls processBatch with consecutive slices of items and returns its results. Between slices it
 * yields to the event loop, so that the screen can render and respond.
 */
export async function mapInBatches(items, { batchSize, onProgress }, processBatch) {
  const results = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) {
      await yieldToEventLoop();
    }
    results.push(await processBatch(items.slice(startIndex, startIndex + batchSize)));
    onProgress?.(Math.min((startIndex + batchSize) / items.length, 1));
  }
  return results;
}
