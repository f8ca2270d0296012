import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`; only the original changes the time zone.
const environment = runInThisContext('process.env') as NodeJS.ProcessEnv;

/** Runs the tests of the enclosing `describe` in `timeZone`, an IANA name. */
export function setUpTimeZone(timeZone: string): void {
  const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    environment.TZ = initialTimeZone;
  });
}
