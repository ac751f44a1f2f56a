import type { ReactNode } from "react";
import { View } from "react-native";

import { Portrait } from "@/components/catalog/portrait";
import { ParagraphSkeleton } from "@/components/detail/text-skeletons";
import { CollapsibleText } from "@/components/ui/collapsible-text";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { PersonDetail } from "@/core/credits/person";
import { formatDate } from "@/lib/format-date";
import { formatCount, joinMetadata } from "@/lib/format-text";

const PORTRAIT_SIZE = 120;

interface PersonHeaderProps {
  person: PersonDetail;
  watchedCount: number;
}

export function PersonHeader({ person, watchedCount }: PersonHeaderProps): ReactNode {
  const { birthDate, deathDate } = person;
  const lifeDates = joinMetadata(
    birthDate && `Born ${formatDate(birthDate)}`,
    deathDate && `Died ${formatDate(deathDate)}`,
  );
  return (
    <View className="gap-3 px-4">
      <View className="items-center">
        <Portrait person={person} size={PORTRAIT_SIZE} />
        <Text
          role="heading"
          variant="title"
          className="mt-3 max-w-full text-center text-[30px] leading-[38px]"
        >
          {person.name}
        </Text>
        <Text variant="callout" color="secondary" className="text-center font-normal">
          {joinMetadata(
            person.knownForDepartment,
            watchedCount > 0 && `You’ve seen ${formatCount(watchedCount, "title")}`,
          )}
        </Text>
        {lifeDates !== "" && (
          <Text variant="metadata" color="muted" className="mt-0.5 text-center">
            {lifeDates}
          </Text>
        )}
      </View>
      {person.biography !== null && <CollapsibleText text={person.biography} />}
    </View>
  );
}

export function PersonHeaderSkeleton(): ReactNode {
  return (
    <View className="gap-4 px-4">
      <View className="items-center gap-2">
        <SkeletonBlock
          className="rounded-full"
          style={{ width: PORTRAIT_SIZE, height: PORTRAIT_SIZE }}
        />
        <SkeletonBlock className="mt-2.5 h-7 w-44 rounded-lg" />
        <SkeletonBlock className="w-36" />
        <SkeletonBlock className="h-3 w-28" />
      </View>
      <ParagraphSkeleton />
    </View>
  );
}
