import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 300;

/** The fakes emit no events. readValue(source) may be async; the value is null until it resolves. */
export function usePolledValue(readValue, source) {
  const [value, setValue] = useState(null);

  useEffect(() => {
    const intervalId = setInterval(async () => setValue(await readValue(source)), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readValue, source]);

  return value;
}
