import { useStore } from "jotai";
import { type ReactNode, useState } from "react";

import { Spinner } from "@/components/ui/spinner";
import { TextButton } from "@/components/ui/text-button";
import { playSelectionHaptic } from "@/lib/haptics";
import { syncNow } from "@/sync/sync-actions";

export function SyncNowButton(): ReactNode {
  const store = useStore();
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync(): Promise<void> {
    playSelectionHaptic();
    setIsSyncing(true);
    await syncNow(store);
    setIsSyncing(false);
  }

  if (isSyncing) return <Spinner className="w-16" />;
  return <TextButton label="Sync now" onPress={() => void runSync()} />;
}
