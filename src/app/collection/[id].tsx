import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CollectionScreen } from "@/components/collection/collection-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { idParamsSchema } from "@/lib/route-params";

export default function CollectionRoute(): ReactNode {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  if (!params) return <NotFoundScreen />;
  return <CollectionScreen key={params.id} collectionId={params.id} />;
}
