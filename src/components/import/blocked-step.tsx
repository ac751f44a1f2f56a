import { onlineManager } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { Button } from "@/components/ui/button";
import { PillButton } from "@/components/ui/pill-button";
import { RetryButton } from "@/components/ui/retry-button";
import { type BlockedState, resetImport } from "@/jobs/import/import-state";
import { resumeImport, resumeImportWithoutPull } from "@/jobs/import/prepare-import";

import { MessageStep } from "./message-step";
import { useImportContext } from "./use-import-context";

export function BlockedStep({ state: { cause, parsed } }: { state: BlockedState }): ReactNode {
  const context = useImportContext();
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void resumeImport(context, parsed);
      }),
    [context, parsed],
  );

  if (cause === "offline") {
    return (
      <MessageStep
        icon="wifi_off"
        title="Import needs a connection"
        message="Your titles have to be found in the catalog. This continues when you’re back online."
      >
        <PillButton label="Cancel" variant="secondary" onPress={() => resetImport(context.store)} />
      </MessageStep>
    );
  }
  return (
    <MessageStep
      icon="cloud_off"
      title="Couldn’t reach iCloud"
      message="Without your latest library, an import could overwrite changes from your other devices."
    >
      <RetryButton onPress={() => void resumeImport(context, parsed)} />
      {/* A backup must stay restorable while iCloud is unreachable. */}
      {parsed.exportedLibrary && (
        <Button
          label="Continue anyway"
          variant="plain"
          onPress={() => void resumeImportWithoutPull(context, parsed)}
        />
      )}
    </MessageStep>
  );
}
