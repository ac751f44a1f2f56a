export type ImageKind = "poster" | "backdrop" | "still" | "profile" | "logo";

/**
 * TMDB's smaller widths for each kind in ascending order, and the size that serves anything wider.
 * `original` can be several megabytes, so it is never requested. Stills also exist in the
 * backdrop sizes.
 */
const IMAGE_SIZES: Record<ImageKind, { widths: number[]; largestSize: string }> = {
  poster: { widths: [92, 154, 185, 342, 500], largestSize: "w780" },
  backdrop: { widths: [300, 780], largestSize: "w1280" },
  still: { widths: [92, 185, 300], largestSize: "w780" },
  profile: { widths: [45, 185], largestSize: "h632" },
  logo: { widths: [45, 92, 154, 185, 300], largestSize: "w500" },
};

/** Enlargement by this factor is not visible at a phone's pixel density. */
const MAX_UPSCALE = 1.2;

interface ImageRequest {
  kind: ImageKind;
  path: string;
  /** The displayed width in physical pixels. */
  widthPixels: number;
}

/** Returns the URL of the smallest size that looks sharp at `widthPixels`. */
export function getImageUrl(
  imageBaseUrl: string,
  { kind, path, widthPixels }: ImageRequest,
): string {
  const { widths, largestSize } = IMAGE_SIZES[kind];
  const width = widths.find((candidate) => candidate * MAX_UPSCALE >= widthPixels);
  const size = width === undefined ? largestSize : `w${width}`;
  return `${imageBaseUrl}/${size}${path}`;
}
