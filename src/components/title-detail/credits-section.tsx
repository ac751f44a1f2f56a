import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Portrait } from "@/components/catalog/portrait";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { CreditedPerson } from "@/core/credits/credits";
import { selectFeaturedCredits } from "@/core/credits/featured-credits";
import { formatRoles } from "@/core/credits/roles";
import type { TitleDetail } from "@/core/titles/title-detail";
import { joinLabel } from "@/lib/format-text";
import { openPerson } from "@/lib/navigation";

function PersonCard({ person }: { person: CreditedPerson }): ReactNode {
  return (
    <ScalePressable
      aria-label={joinLabel(person.name, ...person.roles)}
      onPress={() => openPerson(person.personId)}
    >
      <View className="-mx-0.75 w-26 items-center">
        <Portrait person={person} size={76} />
        <Text variant="metadata" className="mt-2 w-full text-center font-medium" numberOfLines={2}>
          {person.name}
        </Text>
        <Text variant="metadata" color="muted" className="w-full text-center" numberOfLines={2}>
          {formatRoles(person.roles)}
        </Text>
      </View>
    </ScalePressable>
  );
}

export function CreditsSection({ detail }: { detail: TitleDetail }): ReactNode {
  if (detail.credits.length === 0) return null;
  return (
    <Section
      icon="group"
      title="Cast and crew"
      action={{
        label: "See all",
        accessibilityLabel: "See all cast and crew",
        onPress: () => router.navigate(`/credits/${detail.mediaType}/${detail.tmdbId}`),
      }}
    >
      <HorizontalList
        items={selectFeaturedCredits(detail.credits, detail.creators)}
        getKey={(person) => String(person.personId)}
        renderItem={(person) => <PersonCard person={person} />}
      />
    </Section>
  );
}
