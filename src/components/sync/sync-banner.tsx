import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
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
    <Pressable
      role="button"
      accessibilityHint="Opens Settings"
      onPress={() => router.navigate("/settings")}
      className="justify-center active:opacity-70"
    >
      <Notice icon={icon} title={title} message={bannerMessage} className="pr-11" />
      <View className="absolute right-8">
        <Icon name="chevron_right" color="muted" />
      </View>
    </Pressable>
  );
}
