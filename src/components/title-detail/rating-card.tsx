import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { MAX_RATING } from "@/core/library/star-rating";
import type { TitleSnapshot } from "@/core/titles/title";
import { useContentLayout } from "@/hooks/use-content-layout";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { playSelectionHaptic } from "@/lib/haptics";
import { rateTitle } from "@/store/library-actions";

import { StarSlider } from "./star-slider";

const MIN_WIDTH_FOR_LARGE_STARS = 360;

export function RatingCard({ title }: { title: TitleSnapshot }): ReactNode {
  const item = useLibraryItem(title);
  const writeLibrary = useLibraryWrite();
  const { contentWidth } = useContentLayout();
  // A drag is saved once, when it ends.
  const [drag, setDrag] = useState<{ rating: number | null } | null>(null);
  const savedRating = item?.userRating ?? null;
  const rating = drag ? drag.rating : savedRating;

  function previewRating(draggedRating: number | null): void {
    if (draggedRating === rating) return;
    playSelectionHaptic();
    setDrag({ rating: draggedRating });
  }

  function saveRating(newRating: number | null): void {
    setDrag(null);
    if (newRating === savedRating) return;
    writeLibrary(
      (store) => rateTitle(store, title, newRating),
      item ? undefined : "Added to Watched",
    );
  }

  return (
    <Card className="flex-row items-center pr-3 pl-4">
      <View aria-hidden className="flex-1 py-1.5">
        <Text variant="metadata" color="muted">
          Your rating
        </Text>
        <Text variant="callout">{rating === null ? "Not rated" : `${rating}/${MAX_RATING}`}</Text>
      </View>
      {savedRating !== null && (
        <IconButton
          accessibilityLabel="Clear rating"
          icon="close"
          color="muted"
          fill="none"
          onPress={() => saveRating(null)}
        />
      )}
      <StarSlider
        rating={rating}
        starSize={contentWidth < MIN_WIDTH_FOR_LARGE_STARS ? 22 : 28}
        onDrag={previewRating}
        onCommit={saveRating}
      />
    </Card>
  );
}
