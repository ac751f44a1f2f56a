import { act } from "expo-router/testing-library";
import type { AlertButton } from "react-native";

import { advanceTime } from "./clock";

interface Alert {
  title: string;
  message?: string;
  buttons: AlertButton[];
}

let visibleAlert: Alert | null = null;

beforeEach(() => {
  visibleAlert = null;
});

export function showAlert(
  title: string,
  message?: string,
  buttons: AlertButton[] = [{ text: "OK" }],
): void {
  visibleAlert = { title, message, buttons };
}

export function getAlert(): Alert | null {
  return visibleAlert;
}

export async function answerAlert(buttonText: string): Promise<void> {
  const button = visibleAlert?.buttons.find(({ text }) => text === buttonText);
  if (!button) {
    throw new Error(`No button "${buttonText}" in alert ${JSON.stringify(visibleAlert)}`);
  }
  visibleAlert = null;
  await act(async () => button.onPress?.());
  await advanceTime();
}
