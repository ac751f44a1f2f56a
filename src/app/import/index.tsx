import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ImportScreen } from "@/components/import/import-screen";

export default function ImportRoute(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Import" }} />
      <ImportScreen />
    </>
  );
}
