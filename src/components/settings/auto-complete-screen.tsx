import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { CheckRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { settingsSchema } from "@/core/library/settings";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { updateSettings } from "@/store/library-actions";
import { settingsAtom } from "@/store/library-atoms";

import { AUTO_COMPLETE_TEXT } from "./auto-complete-text";

export function AutoCompleteScreen(): ReactNode {
  const selectedMode = useAtomValue(settingsAtom).autoCompleteMode;
  const writeLibrary = useLibraryWrite();

  return (
    <>
      <Stack.Screen options={{ title: "Earlier episodes" }} />
      <ScreenScrollView>
        <RowGroup
          title="When you check an episode"
          footer={AUTO_COMPLETE_TEXT[selectedMode].description}
        >
          {settingsSchema.shape.autoCompleteMode.options.map((autoCompleteMode) => (
            <CheckRow
              key={autoCompleteMode}
              label={AUTO_COMPLETE_TEXT[autoCompleteMode].label}
              isChecked={autoCompleteMode === selectedMode}
              onPress={() => writeLibrary((store) => updateSettings(store, { autoCompleteMode }))}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </>
  );
}
