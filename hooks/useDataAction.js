import { useState } from 'react';
import { DataActionStatus } from '../constants/backup';

/**
 * Tracks one action of store/dataActions.js. runAction(...parameters) appends its onProgress.
 * progress is null until a picker has closed, then 0 to 1. A cancellation keeps the previous result.
 */
export function useDataAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);

  async function runAction(...parameters) {
    setIsRunning(true);
    const nextResult = await action(...parameters, setProgress);
    setIsRunning(false);
    setProgress(null);
    if (nextResult.status !== DataActionStatus.CANCELED) {
      setResult(nextResult);
    }
  }

  return {
    runAction,
    isRunning,
    progress,
    result,
    hasSucceeded: result?.status === DataActionStatus.SUCCEEDED,
    hasFailed: [DataActionStatus.FAILED, DataActionStatus.REJECTED].includes(result?.status),
    clearResult: () => setResult(null),
  };
}
