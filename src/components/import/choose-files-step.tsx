import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { useIsOnline } from "@/hooks/use-is-online";

import { ActionBar } from "./action-bar";
import { SourceGuideRow } from "./source-guide-row";
import { type SourceGuide, SOURCE_GUIDES } from "./source-guides";
import { StepHeader } from "./step-header";
import { useChooseFiles } from "./use-choose-files";

export function ChooseFilesStep(): ReactNode {
  const [expandedGuide, setExpandedGuide] = useState<SourceGuide | null>(null);
  const isOnline = useIsOnline();
  const chooseFiles = useChooseFiles();
  return (
    <>
      <ScreenScrollView>
        <StepHeader
          heading="Bring your history"
          message="Keep your ratings, dates and episodes. You see everything before it’s added."
        />
        {!isOnline && (
          <Notice
            icon="wifi_off"
            title="You’re offline"
            message="Only a Cuemark export can be imported without a connection."
            className="mt-5"
          />
        )}
        <RowGroup
          title="How to get your files"
          footer="Files are read on this device. Only titles and their ids are sent to the catalog."
        >
          {Object.values(SOURCE_GUIDES).map((guide) => (
            <SourceGuideRow
              key={guide.name}
              guide={guide}
              isExpanded={guide === expandedGuide}
              onToggle={() => setExpandedGuide(guide === expandedGuide ? null : guide)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Choose files" icon="folder_open" className="flex-1" onPress={chooseFiles} />
      </ActionBar>
    </>
  );
}
