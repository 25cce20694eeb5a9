import { useEffect, useState } from "react";

import { type CalendarDate, toCalendarDate } from "@/src/domain/calendarDate";
import { useServices } from "@/src/hooks/useServices";

import { useAppStateChange } from "./useAppStateChange";

/** Unlike a timer set for midnight, polling also notices a change of time zone or system time. */
const POLL_INTERVAL_MS = 60_000;

export function useToday(): CalendarDate {
  const { clock } = useServices().platform;
  const [today, setToday] = useState(() => toCalendarDate(clock()));

  useAppStateChange(() => setToday(toCalendarDate(clock())));

  useEffect(() => {
    const timer = setInterval(() => setToday(toCalendarDate(clock())), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return today;
}
