import type { ReactNode } from "react";
import { View } from "react-native";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Fade } from "@/components/ui/fade";
import { Text } from "@/components/ui/text";
import { getGenreNames } from "@/core/titles/genres";
import { joinMetadata } from "@/lib/format-text";
import type { TitlePreview } from "@/lib/title-preview";

import { Poster } from "./poster";
import { Rating } from "./rating";

export const PREVIEW_CARD_SIZE = { width: 300, height: 240 };

/** What iOS shows above a poster's long-press menu. */
export function TitlePreviewCard({ title }: { title: TitlePreview }): ReactNode {
  return (
    <View className="flex-row items-end gap-3 bg-card p-4" style={PREVIEW_CARD_SIZE}>
      <CatalogImage
        kind="backdrop"
        path={title.backdropPath ?? null}
        width={PREVIEW_CARD_SIZE.width}
      />
      <Fade edge="bottom" color="card" className="h-full" />
      <Poster title={title} width={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="section" numberOfLines={2}>
          {title.title}
        </Text>
        <Text variant="metadata" color="secondary" numberOfLines={1}>
          {joinMetadata(title.releaseYear, getGenreNames(title.genreIds ?? []).join(", "))}
        </Text>
        <Rating userRating={null} voteAverage={title.voteAverage} />
      </View>
    </View>
  );
}
