import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { type ImportState, isWriting } from "@/jobs/import/import-state";
import { useServices } from "@/lib/services";

/** Keeps the screen open during a write, and asks before the user's own matches are discarded. */
export function useLeaveGuard(state: ImportState): void {
  const navigation = useNavigation();
  const { showAlert } = useServices();
  const hasManualMatches =
    state.step === "preview" && state.preview.draft.groups.some((group) => group.chosenTitle);

  usePreventRemove(hasManualMatches || isWriting(state), ({ data }) => {
    if (!hasManualMatches) return;
    showAlert("Discard this import?", "The matches that you picked will be lost.", [
      { text: "Keep reviewing", style: "cancel" },
      { text: "Discard", style: "destructive", onPress: () => navigation.dispatch(data.action) },
    ]);
  });
}
