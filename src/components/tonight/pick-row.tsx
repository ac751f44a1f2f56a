import type { ReactNode } from "react";

import { TitleRow } from "@/components/titles/title-row";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { Menu, type MenuItem } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { joinLabel } from "@/lib/format-text";

import { type PickProps, usePick } from "./use-pick";

export function PickRow(props: PickProps): ReactNode {
  const { title, timing, availability, reason, openDetail, openOffers, hideForOneDay } =
    usePick(props);
  const menuItems: MenuItem[] = [
    { label: "Where to watch", icon: "play_circle", onSelect: openOffers },
    { label: "Not tonight", icon: "visibility_off", onSelect: hideForOneDay },
  ];

  return (
    <Card className="py-1.5">
      <TitleRow
        title={title}
        accessibilityLabel={joinLabel(title.title, timing, availability, reason)}
        onPress={openDetail}
        control={
          <Menu accessibilityLabel={`More options for ${title.title}`} sections={[menuItems]}>
            <IconCircle icon="more_horiz" color="muted" fill="none" />
          </Menu>
        }
      >
        <Text variant="metadata" color="muted">
          {`${timing}\n${availability}`}
        </Text>
        <Text variant="metadata" color="accent" numberOfLines={2}>
          {reason}
        </Text>
      </TitleRow>
    </Card>
  );
}
