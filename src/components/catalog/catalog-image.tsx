import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { PixelRatio, StyleSheet } from "react-native";

import { getImageUrl, type ImageKind } from "@/catalog/image-url";
import { useCatalogClient } from "@/hooks/use-catalog-client";

interface CatalogImageProps {
  kind: ImageKind;
  path: string | null;
  /** The displayed width in points, which selects the size to download. */
  width: number;
  blurRadius?: number;
  /** Shown if there is no `path` or the image cannot be loaded. */
  fallback?: ReactNode;
}

/** Covers its parent. Until the image has loaded, the parent shows through. */
export function CatalogImage({
  kind,
  path,
  width,
  blurRadius,
  fallback,
}: CatalogImageProps): ReactNode {
  const { imageBaseUrl } = useCatalogClient();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (path === null) return fallback;
  const widthPixels = PixelRatio.getPixelSizeForLayoutSize(width);
  return (
    <>
      {path === failedPath && fallback}
      <Image
        source={getImageUrl(imageBaseUrl, { kind, path, widthPixels })}
        recyclingKey={path}
        cachePolicy="memory-disk"
        transition={200}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
        blurRadius={blurRadius}
        onError={() => setFailedPath(path)}
      />
    </>
  );
}
