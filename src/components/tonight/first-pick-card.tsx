import type { ReactNode } from "react";
import { View } from "react-native";

import { BackdropPick } from "@/components/recommendations/backdrop-pick";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { joinMetadata } from "@/lib/format-text";

import { type PickProps, usePick } from "./use-pick";

export function FirstPickCard(props: PickProps): ReactNode {
  const { title, timing, availability, reason, openOffers, hideForOneDay } = usePick(props);
  return (
    <Card className="rounded-2xl">
      <BackdropPick title={title} facts={joinMetadata(timing, availability)} reason={reason} />
      <View className="flex-row flex-wrap gap-2.5 px-4 pb-4">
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
