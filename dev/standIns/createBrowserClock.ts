import { toLocalNoon } from '../../src/domain/dates';
import type { Clock } from '../../src/services/AppServices';

/** Runs from noon on `startDate` (YYYY-MM-DD), or follows the real time when it is null. */
export function createBrowserClock(startDate: string | null): Clock {
  const offset = startDate === null ? 0 : toLocalNoon(startDate).getTime() - Date.now();
  return { getNow: () => new Date(Date.now() + offset) };
}
