import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { TitleDetailScreen } from "@/components/title-detail/title-detail-screen";
import { getTitleKey } from "@/core/titles/title";
import { titleParamsSchema } from "@/lib/route-params";

export default function TitleDetailRoute(): ReactNode {
  const { data: titleRef } = titleParamsSchema.safeParse(useLocalSearchParams());
  if (!titleRef) return <NotFoundScreen />;
  return <TitleDetailScreen key={getTitleKey(titleRef)} titleRef={titleRef} />;
}
