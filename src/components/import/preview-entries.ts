import type { FileProblem } from "@/core/imports/import-error";
import type { SkippedRow } from "@/core/imports/import-row";
import type { ItemPlan } from "@/core/imports/item-plan";
import type { MatchedGroup } from "@/core/imports/matching/row-group";
import type { ImportPreview } from "@/jobs/import/import-preview";

export type PreviewEntry =
  | { type: "item"; itemPlan: ItemPlan }
  | { type: "unresolved"; group: MatchedGroup }
  | { type: "skippedRow"; row: SkippedRow }
  | { type: "skippedFile"; problem: FileProblem };

interface PreviewSection {
  name: string;
  entries: PreviewEntry[];
}

/** Returns the sections that have entries, starting with the one that needs the user's input. */
export function getPreviewSections({
  draft,
  plan,
  unresolvedGroups,
  skippedRows,
}: ImportPreview): PreviewSection[] {
  const sections: PreviewSection[] = [
    {
      name: "To review",
      entries: unresolvedGroups.map((group) => ({ type: "unresolved", group })),
    },
    { name: "Ready", entries: plan.changedItems.map((itemPlan) => ({ type: "item", itemPlan })) },
    {
      name: "In library",
      entries: plan.presentItems.map((itemPlan) => ({ type: "item", itemPlan })),
    },
    {
      name: "Skipped",
      entries: [
        ...draft.parsed.fileProblems.map((problem): PreviewEntry => ({
          type: "skippedFile",
          problem,
        })),
        ...skippedRows.map((row): PreviewEntry => ({ type: "skippedRow", row })),
      ],
    },
  ];
  return sections.filter(({ entries }) => entries.length > 0);
}
