import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EpisodeTrackerScreen } from "@/components/episodes/episode-tracker-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { idParamsSchema } from "@/lib/route-params";

export default function EpisodesRoute(): ReactNode {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  if (!params) return <NotFoundScreen />;
  return <EpisodeTrackerScreen key={params.id} tmdbId={params.id} />;
}
