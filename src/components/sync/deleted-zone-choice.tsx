import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { useServices } from "@/lib/services";
import type { AppStore } from "@/store/app-store";
import { eraseLocalLibrary, uploadLibraryAgain } from "@/sync/sync-actions";

/** The two ways to resume sync after the user deleted the app's data from iCloud. */
export function DeletedZoneChoice(): ReactNode {
  const { showAlert } = useServices();
  const writeLibrary = useLibraryWrite();

  function applyChoice(action: (store: AppStore) => void): void {
    writeLibrary((store) => {
      action(store);
      return [];
    });
  }

  function confirmErase(): void {
    showAlert(
      "Erase this device’s library?",
      "It’s no longer in iCloud, so this may be your only copy. Your Cuemark settings are erased too. This can’t be undone.",
      [
        { text: "Cancel", style: "cancel" },
        { text: "Erase", style: "destructive", onPress: () => applyChoice(eraseLocalLibrary) },
      ],
    );
  }

  return (
    <View className="gap-2">
      <Button
        label="Upload it again"
        icon="cloud_upload"
        onPress={() => applyChoice(uploadLibraryAgain)}
      />
      <Button label="Erase it here too" icon="delete" variant="secondary" onPress={confirmErase} />
    </View>
  );
}
