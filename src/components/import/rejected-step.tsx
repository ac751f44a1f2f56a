import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/pill-button";
import type { RejectedState } from "@/jobs/import/import-state";
import { startImport } from "@/jobs/import/prepare-import";

import { ChooseFilesButton } from "./choose-files-button";
import { describeProblem } from "./import-messages";
import { MessageStep } from "./message-step";
import { useImportContext } from "./use-import-context";

export function RejectedStep({ state: { problem, files } }: { state: RejectedState }): ReactNode {
  const context = useImportContext();
  const message = describeProblem(problem);

  if (problem.code === "ambiguousDate") {
    return (
      <MessageStep icon="calendar_month" title="Day or month first?" message={message}>
        <PillButton
          label="Day first, as in 31/12"
          variant="secondary"
          onPress={() => void startImport(context, files, "dayFirst")}
        />
        <PillButton
          label="Month first, as in 12/31"
          variant="secondary"
          className="mt-2"
          onPress={() => void startImport(context, files, "monthFirst")}
        />
      </MessageStep>
    );
  }
  return (
    <MessageStep icon="description" title="Couldn’t import this" message={message}>
      <ChooseFilesButton />
    </MessageStep>
  );
}
