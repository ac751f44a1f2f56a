import { router } from "expo-router";
import type { ReactNode } from "react";

import { OpenSearchButton } from "@/components/search/open-search-button";
import { Button } from "@/components/ui/button";

/** The two ways to fill the library, for an empty state. */
export function AddTitlesButtons(): ReactNode {
  return (
    <>
      <OpenSearchButton />
      <Button
        label="Import from another app"
        variant="plain"
        onPress={() => router.navigate("/import")}
      />
    </>
  );
}
