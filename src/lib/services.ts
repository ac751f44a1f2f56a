import type { DateTimePickerProps } from "@expo/ui/community/datetime-picker";
import type { MenuView } from "@expo/ui/community/menu";
import type { NativeStackNavigationOptions } from "expo-router";
import { type ComponentProps, type ComponentType, createContext, use } from "react";
import type { AlertButton } from "react-native";

import type { CatalogConfig } from "@/catalog/catalog-config";
import type { Timestamp } from "@/core/dates/calendar-date";
import type { PickedFile } from "@/core/imports/picked-file";
import type { OpenStorage } from "@/core/key-value-storage";
import type { CloudStore } from "@/sync/cloud-store";

export interface FileAccess {
  /** Opens the system's file picker. Resolves to an empty array if the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Offers `json` as a file named `fileName` in the share sheet. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
}

/** Everything that an entry point supplies to the app. */
export interface Services {
  catalog: CatalogConfig;
  /** Null where the platform has no iCloud. */
  cloudStore: CloudStore | null;
  openStorage: OpenStorage;
  getCurrentTime: () => Timestamp;
  /** Reports the current state and each change to `listener`. Returns the unsubscribe function. */
  subscribeToNetworkState: (listener: (isOnline: boolean) => void) => () => void;
  /** Has the same contract as `subscribeToNetworkState`. */
  subscribeToScreenReaderState: (listener: (isEnabled: boolean) => void) => () => void;
  files: FileAccess;
  showAlert: (title: string, message?: string, buttons?: AlertButton[]) => void;
  MenuView: ComponentType<ComponentProps<typeof MenuView>>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Replaces the native navigation header. */
  renderHeader?: NativeStackNavigationOptions["header"];
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
