import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { ScreenList } from "@/components/ui/screen-list";
import { isEmptyPlan } from "@/core/imports/import-plan";
import { confirmImport } from "@/jobs/import/confirm-import";
import type { PreviewState } from "@/jobs/import/import-state";
import { formatCount, formatNumber, joinMetadata } from "@/lib/format-text";
import { playChangeHaptic } from "@/lib/haptics";

import { ActionBar } from "./action-bar";
import { getPreviewSections } from "./preview-entries";
import { PreviewEntryRow } from "./preview-entry-row";
import { PreviewHeader } from "./preview-header";
import { useChooseFiles } from "./use-choose-files";
import { useImportContext } from "./use-import-context";

export function PreviewStep({ state }: { state: PreviewState }): ReactNode {
  const { preview, isUpdating } = state;
  const context = useImportContext();
  const chooseFiles = useChooseFiles();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const sections = getPreviewSections(preview);
  const selectedSection = sections.find(({ name }) => name === selectedName) ?? sections[0];
  const titleCount = preview.plan.changedItems.length;

  function importTitles(): void {
    playChangeHaptic();
    void confirmImport(context, preview);
  }

  return (
    <>
      <ScreenList
        data={selectedSection?.entries}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => <PreviewEntryRow entry={item} />}
        ListHeaderComponent={
          <>
            <PreviewHeader preview={preview} />
            <View className="pt-4 pb-2">
              <ChipRow>
                {sections.map(({ name, entries }) => (
                  <Chip
                    key={name}
                    label={joinMetadata(name, formatNumber(entries.length))}
                    isSelected={name === selectedSection?.name}
                    onPress={() => setSelectedName(name)}
                  />
                ))}
              </ChipRow>
            </View>
          </>
        }
      />
      <ActionBar>
        {isEmptyPlan(preview.plan) ? (
          <Button
            label="Choose other files"
            icon="folder_open"
            variant="secondary"
            className="flex-1"
            onPress={chooseFiles}
          />
        ) : (
          <Button
            label={titleCount > 0 ? `Import ${formatCount(titleCount, "title")}` : "Import"}
            icon="download"
            className="flex-1"
            isDisabled={isUpdating}
            onPress={importTitles}
          />
        )}
      </ActionBar>
    </>
  );
}
