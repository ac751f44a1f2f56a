import { useKeepAwake } from "expo-keep-awake";
import { useStore } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { cancelStep, type WorkingState } from "@/jobs/import/import-state";
import { formatCount, formatNumber } from "@/lib/format-text";

import { ActionBar } from "./action-bar";
import { StepHeader } from "./step-header";

const ACTIVITY_TEXTS: Record<WorkingState["activity"], { heading: string; message: string }> = {
  reading: { heading: "Reading your files", message: "Nothing is added until you confirm." },
  syncing: {
    heading: "Checking iCloud",
    message: "Getting changes from your other devices, so that none is overwritten.",
  },
  matching: {
    heading: "Finding your titles",
    message: "Keep Cuemark open. If you stop, the same files pick up where they left off.",
  },
  saving: { heading: "Adding to your library", message: "This only takes a moment." },
  undoing: { heading: "Undoing the import", message: "This only takes a moment." },
};

interface ProgressCardProps {
  isMatching: boolean;
  completedCount: number;
  totalCount: number;
}

function ProgressCard({ isMatching, completedCount, totalCount }: ProgressCardProps): ReactNode {
  return (
    <Card accessible role="progressbar" className="mx-4 mt-6 gap-3 p-4">
      <View className="flex-row gap-3">
        <Text variant="row" className="flex-1">
          {isMatching
            ? `${formatNumber(completedCount)} of ${formatCount(totalCount, "title")}`
            : "Saving"}
        </Text>
        <Text variant="row" color="accent">
          {Math.floor((completedCount / totalCount) * 100)}%
        </Text>
      </View>
      <ProgressBar value={completedCount} total={totalCount} />
    </Card>
  );
}

export function ProgressStep({ state }: { state: WorkingState }): ReactNode {
  // Matching can outlast Auto-Lock, which would suspend the app.
  useKeepAwake("import", { suppressDeactivateWarnings: true });
  const store = useStore();
  const { activity, progress, titles, cancelledState } = state;
  return (
    <>
      <ScreenScrollView>
        <StepHeader {...ACTIVITY_TEXTS[activity]} titles={titles} />
        {progress ? (
          <ProgressCard isMatching={activity === "matching"} {...progress} />
        ) : (
          <Spinner className="mt-10" />
        )}
      </ScreenScrollView>
      {cancelledState && (
        <ActionBar>
          <Button
            label="Cancel"
            variant="secondary"
            className="flex-1"
            onPress={() => cancelStep(store, cancelledState)}
          />
        </ActionBar>
      )}
    </>
  );
}
