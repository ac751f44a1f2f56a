import { router } from "expo-router";
import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/icon";
import type { MatchedGroup } from "@/core/imports/matching/row-group";
import type { TitleMatch } from "@/core/imports/matching/title-match";
import { formatCount, formatNumber, joinMetadata } from "@/lib/format-text";

import { describeProblem, describeSkipReason } from "./import-messages";
import { PlannedTitleRow } from "./planned-title-row";
import type { PreviewEntry } from "./preview-entries";
import { ReasonRow } from "./reason-row";

function describeMatch(match: TitleMatch): { icon: IconName; reason: string } {
  if (match.status === "failed") return { icon: "error", reason: "The catalog didn’t answer" };
  if (match.status === "ambiguous") {
    return { icon: "help", reason: `${match.candidates.length} titles have this name` };
  }
  return { icon: "search", reason: "No match in the catalog" };
}

function describeOrigin({ source, rows }: MatchedGroup): string {
  return joinMetadata(
    source.year,
    rows.length > 1 ? formatCount(rows.length, "row") : rows[0]?.fileName,
  );
}

export function PreviewEntryRow({ entry }: { entry: PreviewEntry }): ReactNode {
  switch (entry.type) {
    case "item":
      return <PlannedTitleRow itemPlan={entry.itemPlan} />;
    case "unresolved": {
      const { source, groupId, match } = entry.group;
      return (
        <ReasonRow
          {...describeMatch(match)}
          name={source.name || (source.imdbId ?? "Untitled")}
          detail={describeOrigin(entry.group)}
          onPress={() => router.navigate({ pathname: "/import/match", params: { groupId } })}
        />
      );
    }
    case "skippedRow": {
      const { name, reason, fileName, rowNumber } = entry.row;
      return (
        <ReasonRow
          icon="visibility_off"
          name={name || "Untitled"}
          reason={describeSkipReason(reason)}
          detail={joinMetadata(`Row ${formatNumber(rowNumber)}`, fileName)}
        />
      );
    }
    case "skippedFile":
      return (
        <ReasonRow
          icon="description"
          name={entry.problem.fileName}
          reason={describeProblem(entry.problem)}
        />
      );
  }
}
