import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Icon } from "@/components/ui/icon";
import type { Episode } from "@/core/episodes/episode";
import { getShowKey } from "@/core/episodes/library-show";
import { titleMetadataAtom } from "@/store/metadata/title-metadata-atoms";

interface EpisodeArtworkProps {
  tmdbId: number;
  episode: Episode | null;
  width: number;
}

/** Covers its parent with the episode's still, or else with the show's backdrop. */
export function EpisodeArtwork({ tmdbId, episode, width }: EpisodeArtworkProps): ReactNode {
  const metadata = useAtomValue(titleMetadataAtom(getShowKey(tmdbId)));
  const backdrop = (
    <CatalogImage
      kind="backdrop"
      path={metadata?.backdropPath ?? null}
      width={width}
      fallback={<Icon name="tv" size={32} color="muted" />}
    />
  );
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center bg-raised">
      <CatalogImage
        kind="still"
        path={episode?.stillPath ?? null}
        width={width}
        fallback={backdrop}
      />
    </View>
  );
}
