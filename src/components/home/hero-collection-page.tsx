import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import type { Collection } from "@/core/titles/collection";
import { formatCollectionFacts, formatShortName } from "@/lib/format-collection";
import { openCollection } from "@/lib/navigation";

import { HeroPage } from "./hero-page";

export function HeroCollectionPage({ collection }: { collection: Collection }): ReactNode {
  return (
    <HeroPage
      caption="Collection"
      name={formatShortName(collection)}
      facts={formatCollectionFacts(collection)}
      onPress={() => openCollection(collection.collectionId)}
    >
      <Button
        label="View collection"
        accessibilityLabel={`View ${collection.name}`}
        icon="auto_awesome_motion"
        className="rounded-full"
        onPress={() => openCollection(collection.collectionId)}
      />
    </HeroPage>
  );
}
