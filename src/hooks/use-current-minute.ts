import { useEffect, useState } from "react";

import type { Timestamp } from "@/core/dates/calendar-date";
import { MINUTE_MS } from "@/core/dates/durations";
import { useServices } from "@/lib/services";

/** Returns the current time, and re-renders once a minute. */
export function useCurrentMinute(): Timestamp {
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getCurrentTime()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, [getCurrentTime]);

  return now;
}
