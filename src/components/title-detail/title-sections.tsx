import type { ReactNode } from "react";
import { View } from "react-native";

import { CollapsibleText } from "@/components/ui/collapsible-text";
import type { TitleDetail } from "@/core/titles/title-detail";

import { CollectionBanner } from "./collection-banner";
import { CreditsSection } from "./credits-section";
import { OffersSection } from "./offers-section";
import { RelatedSection } from "./related-section";
import { TrailersSection } from "./trailers-section";

/** The part of Title Detail that needs the response. A section without content renders nothing. */
export function TitleSections({ detail }: { detail: TitleDetail }): ReactNode {
  return (
    <>
      <View className="px-4 pt-2">
        <CollapsibleText text={detail.overview ?? "This title has no overview yet."} />
      </View>
      <OffersSection detail={detail} />
      <TrailersSection detail={detail} />
      <CreditsSection detail={detail} />
      {detail.collection && <CollectionBanner collection={detail.collection} />}
      <RelatedSection titles={detail.recommendations} />
    </>
  );
}
