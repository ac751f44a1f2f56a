import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { MenuView } from "@expo/ui/community/menu";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo, Alert } from "react-native";
import { createMMKV } from "react-native-mmkv";

import type { PickedFile } from "@/core/imports/picked-file";
import type { Services } from "@/lib/services";

function subscribeToNetworkState(listener: (isOnline: boolean) => void): () => void {
  function reportState(state: NetworkState): void {
    listener(state.isConnected !== false);
  }
  void getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}

function subscribeToScreenReaderState(listener: (isEnabled: boolean) => void): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", listener);
  return () => subscription.remove();
}

async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** The services that the operating system provides. */
export const nativeServices: Omit<Services, "catalog" | "cloudStore"> = {
  openStorage: (storageId) => createMMKV({ id: storageId }),
  getCurrentTime: Date.now,
  subscribeToNetworkState,
  subscribeToScreenReaderState,
  files: { pickFiles, shareJsonFile },
  showAlert: (title, message, buttons) => Alert.alert(title, message, buttons),
  MenuView,
  DateTimePicker,
};
