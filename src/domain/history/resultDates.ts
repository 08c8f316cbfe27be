import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { strings } from '../../localization/strings';
import type { TestResult } from '../typing-test/testResult';

/** Formats a local day: "Today", "Yesterday", "8 Jan", or "8 Jan 2025" in another year. */
function formatDay(timestamp: string, todayMs: number): string {
  const date = new Date(timestamp);
  switch (differenceInCalendarDays(todayMs, date)) {
    case 0:
      return strings.history.today;
    case 1:
      return strings.history.yesterday;
    default:
      return format(date, isSameYear(date, todayMs) ? 'd MMM' : 'd MMM yyyy');
  }
}

export function formatDayAndTime(timestamp: string, todayMs: number): string {
  return `${formatDay(timestamp, todayMs)}, ${format(new Date(timestamp), 'H:mm')}`;
}

/**
 * Returns axis labels for `results`, which is newest first and not empty: the days of the oldest,
 * middle and newest results, or the first and last times if all are from one day.
 */
export function getDateLabels(results: readonly TestResult[], todayMs: number): string[] {
  const getTimestamps = (...indexes: number[]): string[] =>
    [...new Set(indexes)].map(index => (results[index] as TestResult).completedAt);
  const lastIndex = results.length - 1;
  const days = getTimestamps(lastIndex, Math.floor(lastIndex / 2), 0).map(timestamp =>
    formatDay(timestamp, todayMs),
  );
  return new Set(days).size > 1
    ? days
    : getTimestamps(lastIndex, 0).map(timestamp => formatDayAndTime(timestamp, todayMs));
}
