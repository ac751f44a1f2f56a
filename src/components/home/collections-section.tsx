import { range } from "es-toolkit";
import type { ReactNode } from "react";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Card } from "@/components/ui/card";
import { Fade } from "@/components/ui/fade";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Section } from "@/components/ui/section";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Collection } from "@/core/titles/collection";
import { formatCollectionFacts, formatShortCollectionName } from "@/lib/format-collection";
import { joinLabel } from "@/lib/format-text";
import { openCollection } from "@/lib/navigation";

import { canShowItems, type FeedList } from "./feed-list";

const CARD_SIZE = { width: 260, height: 168 };

function CollectionCard({ collection }: { collection: Collection }): ReactNode {
  const facts = formatCollectionFacts(collection);
  return (
    <ScalePressable
      aria-label={joinLabel(collection.name, facts)}
      onPress={() => openCollection(collection.collectionId)}
    >
      <Card className="justify-end p-3" style={CARD_SIZE}>
        <CatalogImage kind="backdrop" path={collection.backdropPath} width={CARD_SIZE.width} />
        <Fade edge="bottom" color="card" className="h-3/4" />
        <Text variant="section" numberOfLines={1}>
          {formatShortCollectionName(collection)}
        </Text>
        <Text variant="metadata" color="secondary" numberOfLines={1}>
          {facts}
        </Text>
      </Card>
    </ScalePressable>
  );
}

export function CollectionsSection({
  collections,
}: {
  collections: FeedList<Collection>;
}): ReactNode {
  if (!canShowItems(collections)) return null;
  return (
    <Section icon="auto_awesome_motion" title="Collections">
      {collections.items.length === 0 ? (
        <Skeleton className="flex-row gap-3 overflow-hidden px-4">
          {range(3).map((index) => (
            <SkeletonBlock key={index} className="rounded-xl" style={CARD_SIZE} />
          ))}
        </Skeleton>
      ) : (
        <HorizontalList
          items={collections.items}
          getKey={({ collectionId }) => String(collectionId)}
          renderItem={(collection) => <CollectionCard collection={collection} />}
        />
      )}
    </Section>
  );
}
