import { useWindowDimensions } from "react-native";

/** An 11-inch iPad in portrait is narrower, so its content lines up with the large title. */
const MAX_CONTENT_WIDTH = 840;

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
