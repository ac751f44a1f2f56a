import { toast } from "burnt";
import { atom } from "jotai";
import { AccessibilityInfo } from "react-native";

interface ToastAction {
  label: string;
  onPress: () => void;
}

/** The toast with a button that `ActionToast` shows. burnt's toasts cannot hold a button. */
export const actionToastAtom = atom<{ message: string; action: ToastAction } | null>(null);

const TOAST_DURATION_SECONDS = 2;

export function showToast(message: string, preset: "done" | "error" = "done"): void {
  toast({ title: message, preset, haptic: "none", duration: TOAST_DURATION_SECONDS });
  AccessibilityInfo.announceForAccessibility(message);
}
