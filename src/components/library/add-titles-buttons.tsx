import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";

function openSearchTab(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/search");
}

/** The two ways to fill the library, for an empty state. */
export function AddTitlesButtons(): ReactNode {
  return (
    <>
      <Button
        label="Search for a title"
        icon="search"
        className="rounded-full"
        onPress={openSearchTab}
      />
      <Button
        label="Import from another app"
        variant="plain"
        onPress={() => router.navigate("/import")}
      />
    </>
  );
}
