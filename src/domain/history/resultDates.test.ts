import { formatDayAndTime } from './resultDates';

const TODAY_MS = new Date(2027, 0, 11).getTime();

it.each([
  [new Date(2027, 0, 11, 9, 41), 'Today, 9:41'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 0, 8, 0, 5), '8 Jan, 0:05'],
  [new Date(2026, 11, 20, 12, 30), '20 Dec 2026, 12:30'],
])('formats %p as "%s"', (date, expectedText) => {
  expect(formatDayAndTime(date.toISOString(), TODAY_MS)).toBe(expectedText);
});
