import { formatTimeOfDay, insertDayHeadings } from "@/src/domain/history/formatHistory";

const createEntry = (localTime: string) => ({ createdAt: new Date(localTime).toISOString() });

test("headings change at local midnight", () => {
  const entries = [
    "2027-01-01T23:59",
    "2027-01-01T00:00",
    "2026-12-31T23:59",
    "2026-12-30T12:00",
  ].map(createEntry);

  expect(insertDayHeadings(entries, "2027-01-01")).toEqual([
    "Today",
    entries[0],
    entries[1],
    "Yesterday",
    entries[2],
    "30 December 2026",
    entries[3],
  ]);
});

test("an entry dated after today, as after a clock change, has its date as the heading", () => {
  expect(insertDayHeadings([createEntry("2027-01-02T08:00")], "2027-01-01")[0]).toBe(
    "2 January 2027",
  );
});

test.each(["00:05", "09:41", "23:59"])("formats the local time %s", (time) => {
  expect(formatTimeOfDay(createEntry(`2027-01-01T${time}`).createdAt)).toBe(time);
});
