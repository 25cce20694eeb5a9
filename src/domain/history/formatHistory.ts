import groupBy from "lodash/groupBy";

import {
  type CalendarDate,
  countDaysBetween,
  formatCalendarDate,
  toCalendarDate,
} from "@/src/domain/calendarDate";

const RELATIVE_DAY_NAMES = ["Today", "Yesterday"];

function formatDay(date: CalendarDate, today: CalendarDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(date, today)] ?? formatCalendarDate(date);
}

/** Inserts a heading before the first entry of each local day. `entries` must be sorted by time. */
export function insertDayHeadings<Entry extends { createdAt: string }>(
  entries: Entry[],
  today: CalendarDate,
): (string | Entry)[] {
  const entriesByDate = groupBy(entries, ({ createdAt }) => toCalendarDate(new Date(createdAt)));
  return Object.entries(entriesByDate).flatMap(([date, dayEntries]) => [
    formatDay(date, today),
    ...dayEntries,
  ]);
}

/** Returns the local 24-hour time of an ISO timestamp, as in "09:41". */
export function formatTimeOfDay(timestamp: string): string {
  const instant = new Date(timestamp);
  return [instant.getHours(), instant.getMinutes()]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}
