import { runInTimeZone, TIME_ZONES } from '../../test/timeZones';
import { createFormatters, formatDaysAgo, formatDuration } from './formatters';

describe.each(TIME_ZONES)('formatters in %s', (timeZone) => {
  runInTimeZone(timeZone);

  it('formats 1 March as 1 March', () => {
    expect(createFormatters('en-GB', 'GBP').formatDate('2027-03-01')).toBe('1 Mar 2027');
  });

  it('formats a timestamp as its local date', () => {
    const timestamp = new Date(2027, 2, 1, 23, 59).toISOString();

    expect(createFormatters('en-GB', 'GBP').formatTimestamp(timestamp)).toBe('1 Mar 2027');
  });
});

describe('formatDate', () => {
  it('follows the language tag', () => {
    expect(createFormatters('en-US', 'USD').formatDate('2027-03-01')).toBe('Mar 1, 2027');
  });
});

describe('formatPrice', () => {
  it.each([
    [4500, '£45'],
    [1995, '£19.95'],
    [129_900, '£1,299'],
    [195.65, '£1.96'],
    [0, '£0'],
  ])('formats %d hundredths as %s', (hundredths, expected) => {
    expect(createFormatters('en-GB', 'GBP').formatPrice(hundredths)).toBe(expected);
  });
});

describe('formatNumber', () => {
  it('groups digits as the language does', () => {
    expect(createFormatters('de-DE', 'EUR').formatNumber(11_984)).toBe('11.984');
  });
});

describe('formatDuration', () => {
  it.each([
    [1, '1 day'],
    [13, '13 days'],
    [14, '2 weeks'],
    [61, '2 months'],
    [365, '12 months'],
    [730, '2 years'],
  ])('formats %d days as %s', (dayCount, expected) => {
    expect(formatDuration(dayCount)).toBe(expected);
  });
});

describe('formatDaysAgo', () => {
  it.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-06', '4 days ago'],
  ])('formats %s as %s on 10 January', (date, expected) => {
    expect(formatDaysAgo(date, '2027-01-10')).toBe(expected);
  });
});
