import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { PersonScreen } from "@/components/person/person-screen";
import { idParamsSchema } from "@/lib/route-params";

export default function PersonRoute(): ReactNode {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  if (!params) return <NotFoundScreen />;
  return <PersonScreen key={params.id} personId={params.id} />;
}
