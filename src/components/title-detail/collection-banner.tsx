import type { ReactNode } from "react";
import { View } from "react-native";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Card } from "@/components/ui/card";
import { Fade } from "@/components/ui/fade";
import { Icon } from "@/components/ui/icon";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import type { CollectionSummary } from "@/core/titles/collection";
import { useContentLayout } from "@/hooks/use-content-layout";
import { openCollection } from "@/lib/navigation";

export function CollectionBanner({ collection }: { collection: CollectionSummary }): ReactNode {
  const { contentWidth } = useContentLayout();
  return (
    <ScalePressable
      aria-label={`Part of ${collection.name}`}
      onPress={() => openCollection(collection.collectionId)}
      className="mx-4 mt-6"
    >
      <Card className="min-h-36 justify-end rounded-2xl">
        <CatalogImage kind="backdrop" path={collection.backdropPath} width={contentWidth} />
        <Fade edge="bottom" color="card" className="h-full" />
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1">
            <Text variant="label" color="accent">
              Part of
            </Text>
            <Text variant="section" numberOfLines={2}>
              {collection.name}
            </Text>
          </View>
          <Icon name="chevron_right" color="secondary" />
        </View>
      </Card>
    </ScalePressable>
  );
}
