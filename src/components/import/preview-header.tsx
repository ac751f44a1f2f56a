import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { isEmptyPlan } from "@/core/imports/import-plan";
import { countOmittedRows, type ImportPreview } from "@/jobs/import/import-preview";
import { getPosterTitles } from "@/jobs/import/import-state";
import { retryFailedLookups, setIncludingLists } from "@/jobs/import/prepare-import";
import { formatCount } from "@/lib/format-text";

import { ListsSwitch } from "./lists-switch";
import { SOURCE_GUIDES } from "./source-guides";
import { StepHeader } from "./step-header";
import { TotalsCard } from "./totals-card";
import { useImportContext } from "./use-import-context";

function getHeading({ plan, unresolvedGroups }: ImportPreview): string {
  if (!isEmptyPlan(plan)) return "Ready to import";
  return unresolvedGroups.length > 0 && plan.presentRowCount === 0
    ? "No titles matched yet"
    : "Nothing new to import";
}

function describeFiles(preview: ImportPreview): string {
  const { plan, draft } = preview;
  const rowCount = plan.importedRowCount + plan.presentRowCount + countOmittedRows(preview);
  const sourceNames = draft.parsed.sources.map((source) => SOURCE_GUIDES[source].name);
  return `${formatCount(rowCount, "row")} from ${sourceNames.join(" and ")}`;
}

export function PreviewHeader({ preview }: { preview: ImportPreview }): ReactNode {
  const context = useImportContext();
  const { plan, draft, unresolvedGroups } = preview;
  const failedCount = unresolvedGroups.filter(({ match }) => match.status === "failed").length;
  const hasLists = draft.parsed.rows.some((row) => row.kind === "customList");
  return (
    <>
      <StepHeader
        heading={getHeading(preview)}
        message={describeFiles(preview)}
        titles={getPosterTitles(plan)}
      />
      {!isEmptyPlan(plan) && <TotalsCard plan={plan} />}
      {hasLists && (
        <ListsSwitch
          isOn={draft.isIncludingLists}
          onChange={(isOn) => void setIncludingLists(context, preview, isOn)}
        />
      )}
      {failedCount > 0 && (
        <Notice
          icon="error"
          title={`Couldn’t look up ${formatCount(failedCount, "title")}`}
          message="The connection or the catalog failed."
          action={{ label: "Try again", onPress: () => void retryFailedLookups(context, preview) }}
          className="mt-3"
        />
      )}
    </>
  );
}
