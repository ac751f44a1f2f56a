import { router } from "expo-router";
import { useSetAtom } from "jotai";

import { getTitlePath } from "@/lib/navigation";
import { pressedTitleAtom, type TitlePreview } from "@/lib/title-preview";

export function useOpenTitle(): (title: TitlePreview) => void {
  const setPressedTitle = useSetAtom(pressedTitleAtom);
  return (title) => {
    setPressedTitle(title);
    // Unlike `push`, `navigate` opens one screen for a double tap.
    router.navigate(getTitlePath(title));
  };
}
