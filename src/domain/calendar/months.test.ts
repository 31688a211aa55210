import { runInTimeZone, TIME_ZONES } from '../../../test/timeZones';
import { listDates } from '../dates';
import { addMonths, listMonthDates, listMonths, listYearMonths, splitIntoWeeks } from './months';

describe('addMonths', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2027-12', 1, '2028-01'],
    ['2027-03', -27, '2024-12'],
  ])('maps %s and %d to %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });
});

describe('listMonths', () => {
  it('includes both ends', () => {
    expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
  });
});

describe.each(TIME_ZONES)('months in %s', (timeZone) => {
  runInTimeZone(timeZone);

  it('lists every date of a leap year', () => {
    expect(listYearMonths(2028).flatMap(listMonthDates)).toEqual(
      listDates('2028-01-01', '2028-12-31'),
    );
  });

  it.each([
    [1, 4],
    [0, 5],
    [6, 6],
  ])('with first weekday %d, puts Friday 1 January at index %d', (firstWeekday, index) => {
    const [firstWeek] = splitIntoWeeks(listMonthDates('2027-01'), firstWeekday);

    expect(firstWeek.indexOf('2027-01-01')).toBe(index);
  });

  it('adds no empty week to a month of exactly four weeks', () => {
    expect(splitIntoWeeks(listMonthDates('2027-02'), 1)).toHaveLength(4);
  });
});
