import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";

import { toCalendarDate } from "@/core/dates/calendar-date";
import { MINUTE_MS } from "@/core/dates/durations";
import { useServices } from "@/lib/services";
import { todayAtom } from "@/store/environment";

/** Keeps `onlineManager`, `focusManager` and `todayAtom` equal to the device's state. */
export function useDeviceState(): void {
  const { getCurrentTime, subscribeToNetworkState } = useServices();
  const setToday = useSetAtom(todayAtom);

  useEffect(
    () => subscribeToNetworkState((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToNetworkState],
  );

  useEffect(() => {
    function updateToday(): void {
      setToday(toCalendarDate(getCurrentTime()));
    }
    const intervalId = setInterval(updateToday, MINUTE_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      updateToday();
      focusManager.setFocused(appState !== "background");
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [getCurrentTime, setToday]);
}
