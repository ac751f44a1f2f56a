import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getTitleDetailQueryOptions } from "@/catalog/title-detail";
import { CatalogFailureNotice } from "@/components/catalog/catalog-failure";
import { BackdropScreen } from "@/components/detail/backdrop-screen";
import { FailureScreen } from "@/components/detail/failure-screen";
import { HeadingSkeleton } from "@/components/detail/text-skeletons";
import { EpisodesButton } from "@/components/episodes/episodes-button";
import type { TitleRef } from "@/core/titles/title";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { useTitlePreview } from "@/hooks/use-title-preview";

import { ListButtons } from "./list-buttons";
import { RatingCard } from "./rating-card";
import { TitleDetailSkeleton } from "./title-detail-skeleton";
import { TitleHeading } from "./title-heading";
import { TitleMenu } from "./title-menu";
import { TitleSections } from "./title-sections";

export function TitleDetailScreen({ titleRef }: { titleRef: TitleRef }): ReactNode {
  const client = useCatalogClient();
  const { data: detail, error, refetch } = useQuery(getTitleDetailQueryOptions(client, titleRef));
  const preview = useTitlePreview(titleRef);
  const title = detail ?? preview;

  if (!title && error) {
    return (
      <FailureScreen
        title="Couldn’t load this title"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }

  return (
    <BackdropScreen
      title={title?.title ?? ""}
      artwork={title && { ...title, posterWidth: preview?.posterWidth }}
      heading={title ? <TitleHeading title={title} /> : <HeadingSkeleton />}
    >
      <Stack.Screen
        options={{
          headerRight: title && (() => <TitleMenu title={title} />),
          // A back swipe that starts anywhere would compete with a drag along the stars.
          fullScreenGestureEnabled: false,
        }}
      />
      {title && (
        <View className="gap-2.5 px-4 pb-2">
          <ListButtons title={title} />
          {title.mediaType === "tv" && <EpisodesButton show={title} />}
          <RatingCard title={title} />
        </View>
      )}
      {detail && <TitleSections detail={detail} />}
      {!detail && !error && <TitleDetailSkeleton hasActions={!title} />}
      {!detail && error && (
        <CatalogFailureNotice
          title="Couldn’t load details"
          error={error}
          onRetry={() => void refetch()}
        />
      )}
    </BackdropScreen>
  );
}
