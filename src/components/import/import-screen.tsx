import { Stack } from "expo-router";
import { useAtomValue, useStore } from "jotai";
import { type ReactNode, useEffect } from "react";

import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { RetryButton } from "@/components/ui/retry-button";
import { confirmImport, undoImport } from "@/jobs/import/confirm-import";
import { type ImportState, importStateAtom, resetImport } from "@/jobs/import/import-state";

import { BlockedStep } from "./blocked-step";
import { ChooseFilesButton } from "./choose-files-button";
import { ChooseFilesStep } from "./choose-files-step";
import { MessageStep } from "./message-step";
import { PreviewStep } from "./preview-step";
import { ProgressStep } from "./progress-step";
import { RejectedStep } from "./rejected-step";
import { SummaryStep } from "./summary-step";
import { useImportContext } from "./use-import-context";
import { useLeaveGuard } from "./use-leave-guard";

function ImportStep({ state }: { state: ImportState }): ReactNode {
  const context = useImportContext();
  switch (state.step) {
    case "choosing":
      return <ChooseFilesStep />;
    case "working":
      return <ProgressStep state={state} />;
    case "rejected":
      return <RejectedStep state={state} />;
    case "blocked":
      return <BlockedStep state={state} />;
    case "preview":
      return <PreviewStep state={state} />;
    case "summary":
      return <SummaryStep state={state} />;
    case "undone":
      return (
        <MessageStep icon="undo" title="Import undone" message="Your library is back as it was.">
          <ChooseFilesButton />
        </MessageStep>
      );
    case "saveFailed":
      return (
        <MessageStep
          icon="error"
          title="Couldn’t save everything"
          message="Check that this device has free storage, then try again. Nothing is added twice."
        >
          <RetryButton onPress={() => void confirmImport(context, state.preview)} />
        </MessageStep>
      );
    case "undoFailed":
      return (
        <MessageStep
          icon="error"
          title="Couldn’t undo everything"
          message="Check that this device has free storage, then try again."
        >
          <RetryButton onPress={() => void undoImport(context, state.result)} />
        </MessageStep>
      );
    case "unexpectedError":
      return (
        <MessageStep
          icon="error"
          title="Couldn’t read your files"
          message="Nothing was added. Check that they’re downloaded to this device, then choose them again."
        >
          <ChooseFilesButton />
        </MessageStep>
      );
  }
}

export function ImportScreen(): ReactNode {
  const store = useStore();
  const state = useAtomValue(importStateAtom);
  useLeaveGuard(state);
  useEffect(() => () => resetImport(store), [store]);

  return (
    <>
      <Stack.Screen options={{ title: "Import" }} />
      <DoubleTapGuard actionKey={state.step} className="flex-1">
        <ImportStep state={state} />
      </DoubleTapGuard>
    </>
  );
}
