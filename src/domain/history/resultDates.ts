import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { strings } from '../../localization/strings';

/** Formats a local day: "Today", "Yesterday", "8 Jan", or "8 Jan 2025" in another year. */
export function formatDay(timestamp: string, todayMs: number): string {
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
