import type { ComponentProps, ReactNode } from "react";
import { ScrollView } from "react-native";

import { getCatalogErrorKind } from "@/catalog/catalog-error";
import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";

/** Replaces a detail screen whose request failed and that has nothing saved to show. */
export function FailureScreen(props: ComponentProps<typeof CatalogFailureState>): ReactNode {
  if (getCatalogErrorKind(props.error) === "notFound") return <NotFoundScreen />;
  return (
    <ScrollView contentContainerClassName="grow justify-center pt-10 pb-32">
      <CatalogFailureState {...props} />
    </ScrollView>
  );
}
