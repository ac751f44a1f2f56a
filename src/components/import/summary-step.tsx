import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { Text } from "@/components/ui/text";
import { undoImport } from "@/jobs/import/confirm-import";
import { getPosterTitles, type SummaryState } from "@/jobs/import/import-state";
import { formatCount, formatNumber, joinLabel } from "@/lib/format-text";
import { playChangeHaptic } from "@/lib/haptics";

import { ActionBar } from "./action-bar";
import { StepHeader } from "./step-header";
import { TotalsCard } from "./totals-card";
import { useImportContext } from "./use-import-context";

interface CountRowProps {
  icon: IconName;
  label: string;
  count: number;
}

function CountRow({ icon, label, count }: CountRowProps): ReactNode {
  return (
    <View
      accessible
      aria-label={joinLabel(label, formatCount(count, "row"))}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2"
    >
      <Icon name={icon} color="accent" />
      <Text variant="row" className="flex-1 font-normal">
        {label}
      </Text>
      <Text color="muted">{formatNumber(count)}</Text>
    </View>
  );
}

export function SummaryStep({ state }: { state: SummaryState }): ReactNode {
  const context = useImportContext();
  const { result, omittedRowCount } = state;
  const { plan } = result;
  const titleCount = plan.changedItems.length;

  function undoChanges(): void {
    playChangeHaptic();
    void undoImport(context, result);
  }

  return (
    <>
      <ScreenScrollView>
        <StepHeader
          heading={
            titleCount > 0 ? `${formatCount(titleCount, "title")} imported` : "Import complete"
          }
          message="You can undo this until you leave this screen."
          titles={getPosterTitles(plan)}
        />
        <TotalsCard plan={plan} />
        <RowGroup
          title="Rows in your files"
          footer={
            omittedRowCount > 0
              ? "Choose the same files again to review the rest. Nothing is added twice."
              : undefined
          }
        >
          <CountRow icon="check_circle" label="Imported" count={plan.importedRowCount} />
          <CountRow
            icon="video_library"
            label="Already in your library"
            count={plan.presentRowCount}
          />
          <CountRow icon="visibility_off" label="Unmatched or skipped" count={omittedRowCount} />
        </RowGroup>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Undo" icon="undo" variant="secondary" onPress={undoChanges} />
        <Button
          label="Open Library"
          className="flex-1"
          onPress={() => router.dismissTo("/library")}
        />
      </ActionBar>
    </>
  );
}
