import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the original sets the time zone.
const { env } = runInThisContext('process');
const configuredTimeZone = env.TZ;

/** timeZone is an IANA name. Call resetTimeZone after each test that uses this. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

export function resetTimeZone() {
  setTimeZone(configuredTimeZone);
}
