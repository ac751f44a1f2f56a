import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";

/** TMDB's terms require this credit wherever offers are shown. */
export function OffersAttribution({ className }: { className: string }): ReactNode {
  return (
    <Text variant="metadata" color="muted" className={className}>
      Data by provider JustWatch
    </Text>
  );
}
