/** A day as YYYY-MM-DD, with no time zone. Calendar dates sort as text. */
export type CalendarDate = string;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", {
  day: "numeric",
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});

function formatUtcDate(timeMs: number): CalendarDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatUtcDate(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
}

// Date.parse reads a calendar date as midnight UTC, where every day lasts DAY_MS.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns text such as "4 December 2026". */
export function formatCalendarDate(date: CalendarDate): string {
  return DATE_FORMAT.format(new Date(date));
}
