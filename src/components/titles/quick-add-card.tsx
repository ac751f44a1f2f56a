import { Link } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MenuItem } from "@/components/ui/menu";
import { MENU_SYMBOLS } from "@/components/ui/menu-symbols";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { useLibraryItem } from "@/hooks/use-library-item";
import { joinLabel, joinMetadata } from "@/lib/format-text";
import { LIST_LABELS, MEDIA_TYPE_LABELS } from "@/lib/labels";
import { getTitlePath } from "@/lib/navigation";
import { pressedTitleAtom, type TitlePreview } from "@/lib/title-preview";

import { ListBadge } from "./list-badge";
import { Poster } from "./poster";
import { QuickAddButton } from "./quick-add-button";
import { PREVIEW_CARD_SIZE, TitlePreviewCard } from "./title-preview-card";
import { useListMenuItems } from "./use-list-menu-items";

export const CARD_POSTER_WIDTH = 124;

interface QuickAddCardProps {
  title: TitlePreview;
  /** Defaults to the year and type. */
  caption?: string;
  extraMenuItems?: MenuItem[];
}

/** A poster that opens Title Detail, with quick-add, and a preview and menu on a long press. */
export function QuickAddCard({ title, caption, extraMenuItems }: QuickAddCardProps): ReactNode {
  const list = useLibraryItem(title)?.list;
  const setPressedTitle = useSetAtom(pressedTitleAtom);
  const menuItems = [...useListMenuItems(title), ...(extraMenuItems ?? [])];
  const captionText =
    caption ?? joinMetadata(title.releaseYear, MEDIA_TYPE_LABELS[title.mediaType]);

  return (
    <View style={{ width: CARD_POSTER_WIDTH }}>
      <Link href={getTitlePath(title)} asChild>
        <Link.Trigger>
          <ScalePressable
            aria-label={joinLabel(title.title, captionText, list && LIST_LABELS[list])}
            onPressIn={() => setPressedTitle({ ...title, posterWidth: CARD_POSTER_WIDTH })}
          >
            <View>
              <Poster title={title} width={CARD_POSTER_WIDTH} />
              <View className="absolute top-3 left-2 rounded-full bg-background">
                <ListBadge list={list} />
              </View>
            </View>
            <Text variant="callout" className="mt-2" numberOfLines={1}>
              {title.title}
            </Text>
            <Text variant="metadata" color="muted" numberOfLines={2}>
              {captionText}
            </Text>
          </ScalePressable>
        </Link.Trigger>
        <Link.Preview style={PREVIEW_CARD_SIZE}>
          <TitlePreviewCard title={title} />
        </Link.Preview>
        <Link.Menu>
          {menuItems.map(({ label, icon, isChecked, onSelect }) => (
            <Link.MenuAction
              key={label}
              icon={icon && MENU_SYMBOLS[icon]}
              isOn={isChecked}
              onPress={onSelect}
            >
              {label}
            </Link.MenuAction>
          ))}
        </Link.Menu>
      </Link>
      <View className="absolute top-0 right-0">
        <QuickAddButton title={title} isOverArtwork extraMenuItems={extraMenuItems} />
      </View>
    </View>
  );
}
