import { Stack } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

import { getCatalogErrorKind } from "@/catalog/catalog-error";
import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";

/** Replaces a detail screen whose request failed and that has nothing saved to show. */
export function FailureScreen(props: ComponentProps<typeof CatalogFailureState>): ReactNode {
  return (
    <>
      <Stack.Screen options={{ headerTransparent: false, headerBackground: undefined }} />
      {getCatalogErrorKind(props.error) === "notFound" ? (
        <NotFoundScreen />
      ) : (
        <ScreenScrollView>
          <CatalogFailureState {...props} />
        </ScreenScrollView>
      )}
    </>
  );
}
