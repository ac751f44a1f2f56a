import type { ReactNode } from "react";
import { View } from "react-native";

import { HeroTitle } from "@/components/detail/hero-title";
import { Text } from "@/components/ui/text";
import type { Collection } from "@/core/titles/collection";
import { formatCollectionFacts } from "@/lib/format-collection";

export function CollectionHeading({ collection }: { collection: Collection }): ReactNode {
  return (
    <View className="gap-1">
      <HeroTitle title={collection.name} />
      <Text variant="callout" color="secondary" className="font-normal">
        {formatCollectionFacts(collection)}
      </Text>
    </View>
  );
}
