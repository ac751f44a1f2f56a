import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Fade } from "@/components/ui/fade";
import { Text } from "@/components/ui/text";
import { useContentLayout } from "@/hooks/use-content-layout";
import { joinLabel, joinMetadata } from "@/lib/format-text";

import { type PickProps, usePick } from "./use-pick";

export function FirstPickCard(props: PickProps): ReactNode {
  const { item, metadata } = props.pick;
  const { timing, availability, reason, openDetail, openOffers, hideForOneDay } = usePick(props);
  const { contentWidth } = useContentLayout();

  return (
    <Card className="rounded-2xl">
      <Pressable
        role="button"
        aria-label={joinLabel(item.title, timing, availability, reason)}
        onPress={openDetail}
        className="active:opacity-70"
      >
        <View className="aspect-video bg-raised">
          <CatalogImage
            kind="backdrop"
            path={metadata?.backdropPath ?? null}
            width={contentWidth}
          />
          <Fade edge="bottom" color="card" />
        </View>
        <View className="-mt-8 gap-0.5 px-4">
          <Text variant="title" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="callout" color="secondary" className="font-normal">
            {joinMetadata(timing, availability)}
          </Text>
          <Text variant="callout" color="accent" className="font-normal" numberOfLines={2}>
            {reason}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row flex-wrap gap-2.5 p-4 pt-3">
        <Button
          label="Where to watch"
          icon="play_arrow"
          className="grow-4 px-4"
          onPress={openOffers}
        />
        <Button
          label="Not tonight"
          variant="secondary"
          className="grow px-4"
          onPress={hideForOneDay}
        />
      </View>
    </Card>
  );
}
