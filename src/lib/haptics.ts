import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

/** Feedback for choosing a chip, segment or star. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** Feedback for a change to the library. */
export function playChangeHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
