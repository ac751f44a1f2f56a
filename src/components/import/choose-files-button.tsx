import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/pill-button";

import { useChooseFiles } from "./use-choose-files";

export function ChooseFilesButton(): ReactNode {
  const chooseFiles = useChooseFiles();
  return <PillButton label="Choose files" icon="folder_open" onPress={chooseFiles} />;
}
