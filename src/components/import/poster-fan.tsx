import type { ReactNode } from "react";
import { View } from "react-native";

import { Poster, POSTER_ASPECT_RATIO } from "@/components/titles/poster";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { TitleSnapshot } from "@/core/titles/title";

const POSTER_WIDTH = 80;

/** Back to front. The first title is in the centre, and `offset` counts positions from there. */
const SLOTS = [
  { titleIndex: 4, offset: 2 },
  { titleIndex: 3, offset: -2 },
  { titleIndex: 2, offset: 1 },
  { titleIndex: 1, offset: -1 },
  { titleIndex: 0, offset: 0 },
];

function BlankPoster({ hasIcon }: { hasIcon: boolean }): ReactNode {
  return (
    <Card className="rounded-lg" style={{ width: POSTER_WIDTH, aspectRatio: POSTER_ASPECT_RATIO }}>
      {hasIcon && (
        <View className="flex-1 items-center justify-center bg-accent/10">
          <Icon name="download" size={32} color="accent" />
        </View>
      )}
    </Card>
  );
}

/** Five overlapping posters. Blank cards fill the slots for which there is no title. */
export function PosterFan({ titles }: { titles: TitleSnapshot[] }): ReactNode {
  return (
    <View aria-hidden className="h-38 items-center self-stretch">
      {SLOTS.map(({ titleIndex, offset }) => {
        const title = titles[titleIndex];
        const transform = [
          { translateX: offset * 50 },
          { translateY: offset ** 2 * 5 },
          { rotate: `${offset * 8}deg` },
          { scale: 1 - Math.abs(offset) * 0.07 },
        ];
        return (
          <View key={titleIndex} className="absolute" style={{ transform }}>
            {title ? (
              <Poster title={title} width={POSTER_WIDTH} />
            ) : (
              <BlankPoster hasIcon={offset === 0} />
            )}
          </View>
        );
      })}
    </View>
  );
}
