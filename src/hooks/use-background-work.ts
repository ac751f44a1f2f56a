import { focusManager, onlineManager } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useEffect, useSyncExternalStore } from "react";

import { startMetadataJob } from "@/jobs/metadata-job";
import { startRecommendationJob } from "@/jobs/recommendation-job";
import { useServices } from "@/lib/services";
import { startSyncScheduler } from "@/sync/sync-scheduler";

import { useCatalogClient } from "./use-catalog-client";
import { useIsOnline } from "./use-is-online";

function useIsInForeground(): boolean {
  return useSyncExternalStore(
    (onChange) => focusManager.subscribe(onChange),
    () => focusManager.isFocused(),
  );
}

function useSyncScheduler(): void {
  const store = useStore();
  const { cloudStore } = useServices();
  useEffect(() => {
    if (!cloudStore) return undefined;
    const scheduler = startSyncScheduler(store, cloudStore);
    scheduler.setOnline(onlineManager.isOnline());
    const unsubscribeFromNetwork = onlineManager.subscribe(scheduler.setOnline);
    const unsubscribeFromFocus = focusManager.subscribe(scheduler.setForeground);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      scheduler.stop();
    };
  }, [store, cloudStore]);
}

function useCatalogJobs(): void {
  const store = useStore();
  const client = useCatalogClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isOnline || !isInForeground) return undefined;
    const stopMetadataJob = startMetadataJob(store, client);
    const stopRecommendationJob = startRecommendationJob(store, client);
    return () => {
      stopMetadataJob();
      stopRecommendationJob();
    };
  }, [store, client, isOnline, isInForeground]);
}

/** Runs sync and the catalog jobs for as long as the caller is mounted. */
export function useBackgroundWork(): void {
  useSyncScheduler();
  useCatalogJobs();
}
