import type { ReactNode } from "react";

import { OpenSearchButton } from "@/components/search/open-search-button";
import { EmptyState } from "@/components/ui/empty-state";
import { PillButton } from "@/components/ui/pill-button";
import { NO_TONIGHT_FILTER, type TonightFilter } from "@/core/recommendations/tonight-picks";

const SUGGESTIONS: Record<keyof TonightFilter | "all", { message: string; label: string }> = {
  maxRuntimeMinutes: {
    message: "There are picks if you have more time.",
    label: "Allow any length",
  },
  services: {
    message: "None of the picks is known to be on your services.",
    label: "Turn off My services",
  },
  mediaType: { message: "There are picks of the other type.", label: "Show movies and episodes" },
  genreId: { message: "There are picks in other genres.", label: "Allow any genre" },
  all: { message: "More than one filter is in the way.", label: "Clear filters" },
};

interface NothingFitsStateProps {
  /** Undefined if relaxing a single filter is not enough. */
  fieldToRelax: keyof TonightFilter | undefined;
  onChangeFilter: (update: Partial<TonightFilter>) => void;
}

export function NothingFitsState({
  fieldToRelax,
  onChangeFilter,
}: NothingFitsStateProps): ReactNode {
  const { message, label } = SUGGESTIONS[fieldToRelax ?? "all"];
  const update = fieldToRelax ? { [fieldToRelax]: null } : NO_TONIGHT_FILTER;
  return (
    <EmptyState icon="filter_alt_off" title="Nothing fits tonight" message={message}>
      <PillButton label={label} onPress={() => onChangeFilter(update)} />
    </EmptyState>
  );
}

export function NoCandidatesState({ hasHiddenPicks }: { hasHiddenPicks: boolean }): ReactNode {
  return (
    <EmptyState
      icon="bedtime"
      title={hasHiddenPicks ? "That’s all for tonight" : "Nothing lined up"}
      message={
        hasHiddenPicks
          ? "Skipped picks return in a day."
          : "Add titles to your Watchlist or start a show, and picks will appear here."
      }
    >
      <OpenSearchButton />
    </EmptyState>
  );
}
