import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/pill-button";
import type { Collection } from "@/core/titles/collection";
import { formatCollectionFacts, formatShortCollectionName } from "@/lib/format-collection";
import { openCollection } from "@/lib/navigation";

import { HeroPage } from "./hero-page";

export function HeroCollectionPage({ collection }: { collection: Collection }): ReactNode {
  return (
    <HeroPage
      caption="Collection"
      name={formatShortCollectionName(collection)}
      facts={formatCollectionFacts(collection)}
      onPress={() => openCollection(collection.collectionId)}
    >
      <PillButton
        label="View collection"
        accessibilityLabel={`View ${collection.name}`}
        icon="auto_awesome_motion"
        onPress={() => openCollection(collection.collectionId)}
      />
    </HeroPage>
  );
}
