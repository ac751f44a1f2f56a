import { clsx } from "clsx";
import type { ReactNode } from "react";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { TitleSnapshot } from "@/core/titles/title";

export const POSTER_ASPECT_RATIO = 2 / 3;
const MAX_THUMBNAIL_WIDTH = 80;

interface PosterProps {
  title: Pick<TitleSnapshot, "mediaType" | "title" | "posterPath">;
  width: number;
}

export function Poster({ title, width }: PosterProps): ReactNode {
  const isThumbnail = width <= MAX_THUMBNAIL_WIDTH;
  return (
    <Card
      aria-hidden
      className={clsx("items-center justify-center gap-2 bg-raised", isThumbnail && "rounded-lg")}
      style={{ width, height: width / POSTER_ASPECT_RATIO }}
    >
      <CatalogImage
        kind="poster"
        path={title.posterPath}
        width={width}
        fallback={
          <>
            <Icon name={title.mediaType} size={22} color="muted" />
            {!isThumbnail && (
              <Text
                color="muted"
                className="px-2 text-center font-serif leading-5"
                numberOfLines={4}
              >
                {title.title}
              </Text>
            )}
          </>
        }
      />
    </Card>
  );
}
