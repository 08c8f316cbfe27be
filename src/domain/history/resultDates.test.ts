import { createResult } from '../../../test/factories';
import { formatDayAndTime, getDateLabels } from './resultDates';

const TODAY_MS = new Date(2027, 0, 11).getTime();

it.each([
  [new Date(2027, 0, 11, 9, 41), 'Today, 9:41'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 0, 8, 0, 5), '8 Jan, 0:05'],
  [new Date(2026, 11, 20, 12, 30), '20 Dec 2026, 12:30'],
])('formats %p as "%s"', (date, expectedText) => {
  expect(formatDayAndTime(date.toISOString(), TODAY_MS)).toBe(expectedText);
});

it.each([
  ['one result', [[11, 9]], ['Today, 9:00']],
  [
    'one day',
    [
      [11, 9],
      [11, 8],
      [11, 7],
    ],
    ['Today, 7:00', 'Today, 9:00'],
  ],
  [
    'several days',
    [
      [11, 9],
      [5, 9],
      [2, 9],
    ],
    ['2 Jan', '5 Jan', 'Today'],
  ],
])('labels the axis of %s', (_, daysAndHours, expectedLabels) => {
  const results = daysAndHours.map(([day, hour]) =>
    createResult({ completedAt: new Date(2027, 0, day, hour).toISOString() }),
  );

  expect(getDateLabels(results, TODAY_MS)).toEqual(expectedLabels);
});
