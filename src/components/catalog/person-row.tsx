import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { PersonSummary } from "@/core/credits/person";
import { joinLabel } from "@/lib/format-text";
import { openPerson } from "@/lib/navigation";

import { Portrait } from "./portrait";

interface PersonRowProps {
  person: PersonSummary;
  caption: string;
}

/** A list row that opens Person Detail. It includes the screen margin. */
export function PersonRow({ person, caption }: PersonRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={joinLabel(person.name, caption)}
      onPress={() => openPerson(person.personId)}
      className="flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <Portrait person={person} size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {person.name}
        </Text>
        {caption !== "" && (
          <Text variant="metadata" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      <Icon name="chevron_right" color="muted" />
    </Pressable>
  );
}
