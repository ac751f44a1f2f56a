import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getCollectionQueryOptions } from "@/catalog/collections";
import { BackdropScreen } from "@/components/detail/backdrop-screen";
import { FailureScreen } from "@/components/detail/failure-screen";
import { HeadingSkeleton, ParagraphSkeleton } from "@/components/detail/text-skeletons";
import { QuickAddRow } from "@/components/titles/quick-add-row";
import { TitleRowsSkeleton } from "@/components/titles/title-skeletons";
import { CollapsibleText } from "@/components/ui/collapsible-text";
import { Section } from "@/components/ui/section";
import { SkeletonBlock } from "@/components/ui/skeleton";
import type { Collection } from "@/core/titles/collection";
import { useCatalogClient } from "@/hooks/use-catalog-client";

import { CollectionHeading } from "./collection-heading";
import { CollectionProgress } from "./collection-progress";

function CollectionContent({ collection }: { collection: Collection }): ReactNode {
  const { overview, titles } = collection;
  return (
    <>
      <CollectionProgress titles={titles} />
      {overview !== null && (
        <View className="px-4 pt-4">
          <CollapsibleText text={overview} />
        </View>
      )}
      {titles.length > 0 && (
        <Section icon="movie" title="In release order">
          {titles.map((title) => (
            <QuickAddRow key={title.tmdbId} title={title} />
          ))}
        </Section>
      )}
    </>
  );
}

function CollectionSkeleton(): ReactNode {
  return (
    <>
      <View className="gap-4 px-4 pb-4">
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-12 rounded-xl" />
        <ParagraphSkeleton />
      </View>
      <TitleRowsSkeleton rowCount={3} />
    </>
  );
}

export function CollectionScreen({ collectionId }: { collectionId: number }): ReactNode {
  const queryOptions = getCollectionQueryOptions(useCatalogClient(), collectionId);
  const { data: collection, error, refetch } = useQuery(queryOptions);

  if (!collection && error) {
    return (
      <FailureScreen
        title="Couldn’t load this collection"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }

  return (
    <BackdropScreen
      title={collection?.name ?? ""}
      artwork={collection}
      heading={collection ? <CollectionHeading collection={collection} /> : <HeadingSkeleton />}
    >
      {collection ? <CollectionContent collection={collection} /> : <CollectionSkeleton />}
    </BackdropScreen>
  );
}
