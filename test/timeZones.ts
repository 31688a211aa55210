import { runInThisContext } from 'node:vm';

/** UTC−10 to UTC+13 in January, with half-hour offsets and a daylight-saving change at midnight. */
export const TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

/** Node changes its time zone when the real `process.env.TZ` is set; jest's is only a copy. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Runs the tests of the enclosing `describe` with `timeZone` as the local time zone. */
export function runInTimeZone(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    environment.TZ = originalTimeZone;
  });
}
