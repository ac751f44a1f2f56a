import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { OffersAttribution } from "@/components/catalog/offers-attribution";
import { ProviderLogo } from "@/components/catalog/provider-logo";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Section } from "@/components/ui/section";
import { Separator } from "@/components/ui/separator";
import { Text } from "@/components/ui/text";
import { getOfferGroups, type OfferGroup } from "@/core/offers/offer-groups";
import type { TitleDetail } from "@/core/titles/title-detail";
import { useRegionName } from "@/hooks/use-region-name";
import { openInAppBrowser } from "@/lib/external-links";
import { joinLabel } from "@/lib/format-text";
import { settingsAtom } from "@/store/library-atoms";

const GROUP_LABELS: Record<OfferGroup["type"], string> = {
  stream: "Stream",
  rent: "Rent",
  buy: "Buy",
};

interface OfferRowProps {
  group: OfferGroup;
  ownProviderIds: readonly number[];
  link: string;
}

function OfferRow({ group, ownProviderIds, link }: OfferRowProps): ReactNode {
  const label = GROUP_LABELS[group.type];
  return (
    <View className="flex-row py-2.5 pr-2 pl-4">
      <Text variant="label" color="muted" className="min-w-18 pt-3.5 pr-2">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-2.5">
        {group.providers.map((provider) => {
          const isOwn = ownProviderIds.includes(provider.id);
          return (
            <ScalePressable
              key={provider.id}
              role="link"
              aria-label={joinLabel(
                `${label} on ${provider.name}`,
                isOwn && "one of your services",
              )}
              onPress={() => openInAppBrowser(link)}
            >
              <ProviderLogo provider={provider} size={44} />
              {isOwn && (
                <View className="absolute -right-1.5 -bottom-1.5 rounded-full border-2 border-card bg-watched p-px">
                  <Icon name="check" size={13} color="on-accent" />
                </View>
              )}
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

export function OffersSection({ detail }: { detail: TitleDetail }): ReactNode {
  const { region, providerIds } = useAtomValue(settingsAtom);
  const regionName = useRegionName();
  const offers = detail.offersByRegion[region];
  if (!offers) return null;
  const groups = getOfferGroups(offers, providerIds);
  if (groups.length === 0) return null;

  return (
    <Section
      icon="tv"
      title="Where to watch"
      action={{
        label: regionName,
        accessibilityLabel: `${regionName}, change region`,
        onPress: () => router.navigate("/region"),
      }}
    >
      <Card className="mx-4">
        {groups.map((group, index) => (
          <Fragment key={group.type}>
            {index > 0 && <Separator className="mx-4" />}
            <OfferRow group={group} ownProviderIds={providerIds} link={offers.link} />
          </Fragment>
        ))}
      </Card>
      <OffersAttribution className="mt-1 px-4" />
    </Section>
  );
}
