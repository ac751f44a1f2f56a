import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { formatProgress } from "@/lib/format-progress";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";

interface ShowProgressLineProps {
  tmdbId: number;
}

/** Shows a library show's bar and "S2E4 · 14/20", and nothing for a show without marks. */
export function ShowProgressLine({ tmdbId }: ShowProgressLineProps): ReactNode {
  const progress = useAtomValue(showProgressAtom(tmdbId));
  if (progress.status === "none") return null;
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar
        value={progress.watchedCount}
        total={progress.totalAired ?? 0}
        className="w-22 shrink"
      />
      <Text variant="metadata" color="muted" numberOfLines={1}>
        {formatProgress(progress)}
      </Text>
    </View>
  );
}
