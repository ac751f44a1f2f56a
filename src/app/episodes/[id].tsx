import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EpisodeTracker } from "@/components/episodes/episode-tracker";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { tmdbIdSchema } from "@/core/titles/title";

export default function EpisodesRoute(): ReactNode {
  const { data: tmdbId } = tmdbIdSchema.safeParse(Number(useLocalSearchParams().id));
  return tmdbId === undefined ? (
    <NotFoundScreen />
  ) : (
    <EpisodeTracker key={tmdbId} tmdbId={tmdbId} />
  );
}
