import type { ReactNode } from "react";

import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { Section } from "@/components/ui/section";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { inProgressShowsAtom } from "@/store/episodes/show-progress-atoms";

import { InProgressShowCard } from "./in-progress-show-card";
import { useStableShowOrder } from "./use-stable-show-order";

/** Renders nothing unless a show has the status Watching. */
export function ContinueWatchingSection(): ReactNode {
  const shows = useStableShowOrder(useFocusedAtomValue(inProgressShowsAtom));
  if (shows.length === 0) return null;
  return (
    <Section icon="play_circle" title="Continue watching">
      <DoubleTapGuard actionKey={shows.length}>
        <HorizontalList
          items={shows}
          getKey={({ item }) => item.key}
          renderItem={(show) => <InProgressShowCard {...show} />}
        />
      </DoubleTapGuard>
    </Section>
  );
}
