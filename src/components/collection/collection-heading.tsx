import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { HeroTitle } from "@/components/detail/hero-title";
import { Text } from "@/components/ui/text";
import type { Collection } from "@/core/titles/collection";
import { formatCount, joinMetadata } from "@/lib/format-text";

/** Returns "1979–1997", a single year, or "" if no title has a date. */
function formatYearRange({ titles }: Collection): string {
  const years = titles.flatMap((title) => title.releaseYear ?? []);
  return uniq([years.at(0), years.at(-1)]).join("–");
}

export function CollectionHeading({ collection }: { collection: Collection }): ReactNode {
  return (
    <View className="gap-1">
      <HeroTitle title={collection.name} />
      <Text variant="callout" color="secondary" className="font-normal">
        {joinMetadata(formatCount(collection.titles.length, "movie"), formatYearRange(collection))}
      </Text>
    </View>
  );
}
