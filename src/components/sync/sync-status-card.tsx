import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { useServices } from "@/lib/services";
import { syncStatusAtom } from "@/sync/sync-status";

import { DeletedZoneChoice } from "./deleted-zone-choice";
import { SyncNowButton } from "./sync-now-button";
import { LOCAL_ONLY_SUMMARY, summarizeSyncStatus } from "./sync-summary";

const ICON_STYLES = {
  success: { color: "watched", fill: "watched" },
  neutral: { color: "secondary", fill: "neutral" },
  warning: { color: "accent", fill: "accent" },
} as const;

export function SyncStatusCard(): ReactNode {
  const hasCloud = useServices().cloudStore !== null;
  const status = useFocusedAtomValue(syncStatusAtom);
  const now = useCurrentMinute();
  const summary = hasCloud ? summarizeSyncStatus(status, now) : LOCAL_ONLY_SUMMARY;
  const isZoneDeleted = status.problem?.kind === "zoneDeleted";
  const canSyncNow = hasCloud && !isZoneDeleted && status.problem?.kind !== "offline";

  return (
    <Card className="mx-4 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={summary.icon} {...ICON_STYLES[summary.severity]} />
        <View accessible className="flex-1">
          <Text variant="row">{summary.title}</Text>
          <Text variant="metadata" color="muted">
            {summary.subtitle}
          </Text>
        </View>
        {canSyncNow && <SyncNowButton isTransferring={summary.isTransferring} />}
      </View>
      {summary.progress && <ProgressBar {...summary.progress} />}
      {summary.advice !== undefined && (
        <Text variant="callout" color="secondary" className="font-normal">
          {summary.advice}
        </Text>
      )}
      {summary.queueText !== undefined && (
        <Text variant="metadata" color="muted">
          {summary.queueText}
        </Text>
      )}
      {isZoneDeleted && <DeletedZoneChoice />}
    </Card>
  );
}
