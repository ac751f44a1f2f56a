import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Card } from "@/components/ui/card";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { IconCircle } from "@/components/ui/icon-circle";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { TitleDetail } from "@/core/titles/title-detail";
import { getVideoUrl, type Video } from "@/core/titles/trailers";
import { openInAppBrowser } from "@/lib/external-links";

const CARD_WIDTH = 220;

// A video's own thumbnail would contact its host, so each card shows a crop of the title's art.
const CROP_STYLES: ViewStyle[] = [
  {},
  { transform: [{ scale: 1.5 }], transformOrigin: "left" },
  { transform: [{ scale: 1.5 }], transformOrigin: "right" },
];

interface TrailerCardProps {
  trailer: Video;
  detail: TitleDetail;
}

function TrailerCard({ trailer, detail }: TrailerCardProps): ReactNode {
  const { backdropPath, posterPath, trailers } = detail;
  const cropStyle = CROP_STYLES[trailers.indexOf(trailer) % CROP_STYLES.length];
  return (
    <ScalePressable
      role="link"
      aria-label={`Play ${trailer.name}`}
      onPress={() => openInAppBrowser(getVideoUrl(trailer))}
      style={{ width: CARD_WIDTH }}
    >
      <Card className="h-31 items-center justify-center">
        <View className="absolute inset-0" style={cropStyle}>
          <CatalogImage
            kind={backdropPath === null ? "poster" : "backdrop"}
            path={backdropPath ?? posterPath}
            width={CARD_WIDTH}
          />
        </View>
        <IconCircle icon="play_arrow" fill="glass" />
      </Card>
      <Text variant="callout" className="mt-2" numberOfLines={1}>
        {trailer.name}
      </Text>
    </ScalePressable>
  );
}

export function TrailersSection({ detail }: { detail: TitleDetail }): ReactNode {
  if (detail.trailers.length === 0) return null;
  return (
    <Section icon="play_circle" title="Trailers">
      <HorizontalList
        items={detail.trailers}
        getKey={getVideoUrl}
        renderItem={(trailer) => <TrailerCard trailer={trailer} detail={detail} />}
      />
    </Section>
  );
}
