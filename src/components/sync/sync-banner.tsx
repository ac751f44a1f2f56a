import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { syncProblemAtom } from "@/sync/sync-status";

import { SYNC_PROBLEM_TEXT } from "./sync-problem-text";

/** Reports a sync problem that only the user can resolve, and renders nothing otherwise. */
export function SyncBanner(): ReactNode {
  const problem = useAtomValue(syncProblemAtom);
  if (!problem) return null;

  const { icon, title, bannerMessage } = SYNC_PROBLEM_TEXT[problem.kind];
  if (bannerMessage === undefined) return null;

  return (
    <Notice
      icon={icon}
      title={title}
      message={bannerMessage}
      action={{
        label: "Details",
        accessibilityLabel: "Sync details",
        onPress: () => router.navigate("/settings"),
      }}
    />
  );
}
