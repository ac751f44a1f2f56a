import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";

/** A longer title needs more than two lines at the hero size on a small phone. */
const MAX_HERO_LENGTH = 26;

export function HeroTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant={title.length > MAX_HERO_LENGTH ? "title" : "hero"}
      numberOfLines={4}
    >
      {title}
    </Text>
  );
}
