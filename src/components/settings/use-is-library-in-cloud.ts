import { useAtomValue, useStore } from "jotai";

import { useServices } from "@/lib/services";
import { getLibraryAccountId } from "@/store/accounts";
import { syncProblemAtom } from "@/sync/sync-status";

/** False without iCloud and on a device that has never signed in. True while that is unknown. */
export function useIsLibraryInCloud(): boolean {
  const store = useStore();
  const { cloudStore } = useServices();
  const isSignedOut = useAtomValue(syncProblemAtom)?.kind === "signedOut";
  if (isSignedOut) return getLibraryAccountId(store) !== null;
  return cloudStore !== null;
}
