/** Runs a device call whose failure the user cannot act on. Logs the error and never rejects. */
export async function runBestEffort(operationName, operation) {
  try {
    await operation();
  } catch (error) {
    console.warn(`${operationName} failed.`, error);
  }
}
