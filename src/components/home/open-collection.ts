import { router } from "expo-router";

import type { Collection } from "@/core/titles/collection";

export function openCollection({ collectionId }: Collection): void {
  router.navigate(`/collection/${collectionId}`);
}
