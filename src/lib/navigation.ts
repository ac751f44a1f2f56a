import { router } from "expo-router";

import type { TitleRef } from "@/core/titles/title";

export function getTitlePath({ mediaType, tmdbId }: TitleRef): string {
  return `/title/${mediaType}/${tmdbId}`;
}

export function openPerson(personId: number): void {
  router.navigate(`/person/${personId}`);
}

export function openCollection(collectionId: number): void {
  router.navigate(`/collection/${collectionId}`);
}

/** Closes the screens above the tabs, if any, and selects Search. */
export function openSearchTab(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/search");
}
