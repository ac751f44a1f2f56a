import { useWindowDimensions } from "react-native";

const MAX_CONTENT_WIDTH = 720;

interface ContentLayout {
  contentWidth: number;
  /** The empty space on each side of the centred content. 0 on a phone. */
  sideInset: number;
}

export function useContentLayout(): ContentLayout {
  const { width } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH);
  return { contentWidth, sideInset: (width - contentWidth) / 2 };
}
