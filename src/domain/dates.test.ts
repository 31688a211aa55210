import { runInTimeZone, TIME_ZONES } from '../../test/timeZones';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  listDates,
  toLocalDate,
  toLocalNoon,
} from './dates';

describe.each([
  ['Pacific/Honolulu', '2027-01-10T09:59:00Z', '2027-01-09'],
  ['Pacific/Honolulu', '2027-01-10T10:00:00Z', '2027-01-10'],
  ['Pacific/Auckland', '2027-01-10T10:59:00Z', '2027-01-10'],
  ['Pacific/Auckland', '2027-01-10T11:00:00Z', '2027-01-11'],
  ['Europe/London', '2027-03-27T23:30:00Z', '2027-03-27'],
  ['Europe/London', '2027-03-28T23:30:00Z', '2027-03-29'],
])('toLocalDate in %s', (timeZone, timestamp, expectedDate) => {
  runInTimeZone(timeZone);

  it(`returns ${expectedDate} at ${timestamp}`, () => {
    expect(toLocalDate(new Date(timestamp))).toBe(expectedDate);
  });
});

describe.each(TIME_ZONES)('dates in %s', (timeZone) => {
  runInTimeZone(timeZone);

  it('keeps 1 March through three conversions to a Date and back', () => {
    const convertDate = (date: string): string => toLocalDate(toLocalNoon(date));

    expect(convertDate(convertDate(convertDate('2027-03-01')))).toBe('2027-03-01');
  });

  it('converts every date of a year to local noon and back', () => {
    const dates = listDates('2027-01-01', '2027-12-31');

    expect(dates.map(toLocalNoon).map(toLocalDate)).toEqual(dates);
  });

  it('lists each date of a year once, across both daylight-saving changes', () => {
    expect(new Set(listDates('2027-01-01', '2027-12-31')).size).toBe(365);
  });

  it('counts whole days between winter and summer', () => {
    expect(countDaysBetween('2027-01-10', '2027-07-10')).toBe(181);
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('returns the weekday of the date itself', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });
});
