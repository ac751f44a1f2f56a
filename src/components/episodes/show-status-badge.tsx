import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useLibraryItem } from "@/hooks/use-library-item";
import { getStatusLabel } from "@/lib/format-progress";
import { visibleProgressAtom } from "@/store/episodes/episode-tracker-atoms";

const STATUS_COLORS = { none: "muted", watching: "accent", caughtUp: "watched" } as const;

interface ShowStatusBadgeProps {
  tmdbId: number;
}

/** Shows "Watching", "Caught up" or "Stopped", and nothing for a show without marks. */
export function ShowStatusBadge({ tmdbId }: ShowStatusBadgeProps): ReactNode {
  const { status } = useAtomValue(visibleProgressAtom(tmdbId));
  const isStopped = useLibraryItem({ mediaType: "tv", tmdbId })?.isStopped ?? false;
  const label = getStatusLabel(status, isStopped);
  return (
    label !== null && <Badge label={label} color={isStopped ? "muted" : STATUS_COLORS[status]} />
  );
}
