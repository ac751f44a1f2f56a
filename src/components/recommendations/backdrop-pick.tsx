import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { Fade } from "@/components/ui/fade";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useContentLayout } from "@/hooks/use-content-layout";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinLabel } from "@/lib/format-text";
import type { TitlePreview } from "@/lib/title-preview";

interface BackdropPickProps {
  title: TitlePreview;
  facts: string;
  reason: string;
}

/** The artwork and text of a list's best pick. Render it at the top of a `Card`. */
export function BackdropPick({ title, facts, reason }: BackdropPickProps): ReactNode {
  const { contentWidth } = useContentLayout();
  const openTitle = useOpenTitle();
  return (
    <Pressable
      role="button"
      aria-label={joinLabel(title.title, facts, reason)}
      onPress={() => openTitle(title)}
      className="active:opacity-70"
    >
      <View className="aspect-video items-center justify-center bg-raised">
        <CatalogImage
          kind="backdrop"
          path={title.backdropPath ?? null}
          width={contentWidth}
          fallback={<Icon name={title.mediaType} size={32} color="muted" />}
        />
        <Fade edge="bottom" color="card" />
      </View>
      <View className="-mt-8 gap-0.5 px-4 pb-3.5">
        <Text variant="title" numberOfLines={2}>
          {title.title}
        </Text>
        <Text variant="callout" color="secondary" className="font-normal">
          {facts}
        </Text>
        <Text variant="callout" color="accent" className="font-normal" numberOfLines={2}>
          {reason}
        </Text>
      </View>
    </Pressable>
  );
}
