import type { TitleSnapshot } from "@/core/titles/title";

import { joinLabel } from "./format-text";
import { MEDIA_TYPE_LABELS } from "./labels";

/** Returns "Arrival, 2016, Movie" for VoiceOver. */
export function describeTitle({ title, releaseYear, mediaType }: TitleSnapshot): string {
  return joinLabel(title, releaseYear, MEDIA_TYPE_LABELS[mediaType]);
}
