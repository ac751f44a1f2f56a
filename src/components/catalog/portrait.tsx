import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { PersonSummary } from "@/core/credits/person";

import { CatalogImage } from "./catalog-image";

function getInitials(name: string): string {
  const [firstInitial = "", ...otherInitials] = name.split(" ").map(([initial]) => initial);
  return firstInitial + (otherInitials.at(-1) ?? "");
}

interface PortraitProps {
  person: PersonSummary;
  size: number;
}

/** A person's round photo, or their initials. */
export function Portrait({ person, size }: PortraitProps): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-overlay"
      style={{ width: size, height: size }}
    >
      <CatalogImage
        kind="profile"
        path={person.profilePath}
        width={size}
        fallback={
          <Text
            variant="section"
            color="secondary"
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
          >
            {getInitials(person.name)}
          </Text>
        }
      />
    </View>
  );
}
