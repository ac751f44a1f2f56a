import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EpisodeTracker } from "@/components/episodes/episode-tracker";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { idParamsSchema } from "@/lib/route-params";

export default function EpisodesRoute(): ReactNode {
  const params = idParamsSchema.safeParse(useLocalSearchParams());
  if (!params.success) return <NotFoundScreen />;
  return <EpisodeTracker key={params.data.id} tmdbId={params.data.id} />;
}
