import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CreditsScreen } from "@/components/credits/credits-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { getTitleKey } from "@/core/titles/title";
import { titleParamsSchema } from "@/lib/route-params";

export default function CreditsRoute(): ReactNode {
  const { data: titleRef } = titleParamsSchema.safeParse(useLocalSearchParams());
  if (!titleRef) return <NotFoundScreen />;
  return <CreditsScreen key={getTitleKey(titleRef)} titleRef={titleRef} />;
}
