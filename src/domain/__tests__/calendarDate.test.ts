import { addDays, countDaysBetween, toCalendarDate } from "@/src/domain/calendarDate";
import { mockTimeZone } from "@/test/support/timeZone";

test.each([
  ["Asia/Hong_Kong", "2027-01-08T15:59:59.999Z", "2027-01-08"],
  ["Asia/Hong_Kong", "2027-01-08T16:00:00.000Z", "2027-01-09"],
  ["America/Vancouver", "2027-01-09T07:59:59.999Z", "2027-01-08"],
  ["Asia/Kathmandu", "2027-01-08T18:15:00.000Z", "2027-01-09"],
  ["Pacific/Kiritimati", "2026-12-31T10:00:00.000Z", "2027-01-01"],
  ["Europe/London", "2027-03-27T23:30:00.000Z", "2027-03-27"],
  ["Europe/London", "2027-03-28T23:30:00.000Z", "2027-03-29"],
  ["Europe/London", "2027-10-30T23:30:00.000Z", "2027-10-31"],
  ["Europe/London", "2027-10-31T23:30:00.000Z", "2027-10-31"],
])("in %s, %s falls on %s", (timeZone, timestamp, expectedDate) => {
  mockTimeZone(timeZone);

  expect(toCalendarDate(new Date(timestamp))).toBe(expectedDate);
});

test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-02-28", 2, "2028-03-01"],
  ["2027-03-27", 2, "2027-03-29"],
])("%s plus %d days is %s", (startDate, dayCount, endDate) => {
  expect(addDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});
