import { useStore } from "jotai";
import { type ReactNode, useState } from "react";

import { Spinner } from "@/components/ui/spinner";
import { TextButton } from "@/components/ui/text-button";
import { playSelectionHaptic } from "@/lib/haptics";
import { syncNow } from "@/sync/sync-actions";

interface SyncNowButtonProps {
  isTransferring?: boolean;
}

/** Becomes a spinner during the run that it starts, and during any large transfer. */
export function SyncNowButton({ isTransferring = false }: SyncNowButtonProps): ReactNode {
  const store = useStore();
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync(): Promise<void> {
    playSelectionHaptic();
    setIsSyncing(true);
    await syncNow(store);
    setIsSyncing(false);
  }

  if (isSyncing || isTransferring) return <Spinner className="w-16" />;
  return <TextButton label="Sync now" onPress={() => void runSync()} />;
}
