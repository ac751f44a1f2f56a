import type { IconName } from "@/components/ui/icon";
import type { SyncProblem } from "@/sync/sync-status";

interface SyncProblemText {
  icon: IconName;
  title: string;
  /** What the problem means and what to do about it, shown in Settings. */
  advice: string;
  /** Present for problems that last until the user acts. The others resolve without a banner. */
  bannerMessage?: string;
}

export const SYNC_PROBLEM_TEXT: Record<SyncProblem["kind"], SyncProblemText> = {
  signedOut: {
    icon: "cloud_off",
    title: "iCloud unavailable",
    advice:
      "Your library is saved on this device. To sync it, sign in to iCloud in the Settings app and turn it on for Cuemark.",
    bannerMessage: "Your library stays on this device.",
  },
  unavailable: {
    icon: "cloud_off",
    title: "iCloud unavailable",
    advice:
      "Your library is saved on this device. If this continues, check your Apple Account in the Settings app.",
  },
  offline: {
    icon: "wifi_off",
    title: "You’re offline",
    advice: "Your changes are saved on this device and will sync when you reconnect.",
  },
  quotaExceeded: {
    icon: "cloud_alert",
    title: "iCloud storage is full",
    advice:
      "Your changes are saved on this device. To upload them, free up space in iCloud. You can manage its storage in the Settings app.",
    bannerMessage: "New changes stay on this device.",
  },
  pushFailed: {
    icon: "cloud_alert",
    title: "Couldn’t upload",
    advice: "iCloud hasn’t accepted your latest changes. They’re saved on this device.",
  },
  pullFailed: {
    icon: "cloud_alert",
    title: "Couldn’t reach iCloud",
    advice: "Your library is saved on this device, but may lack changes from your other devices.",
  },
  zoneDeleted: {
    icon: "cloud_alert",
    title: "Sync is paused",
    advice:
      "Cuemark’s data was deleted from your iCloud storage. This device still has your library.",
    bannerMessage: "Your library was deleted from iCloud.",
  },
  updateRequired: {
    icon: "system_update_alt",
    title: "Update required",
    advice:
      "Another device uses a newer version of Cuemark. Update this one in the App Store to sync all of your changes.",
    bannerMessage: "Update Cuemark to keep syncing.",
  },
};
