import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Provider } from "@/core/offers/offers";

import { CatalogImage } from "./catalog-image";

/** The proportion of an iOS app icon's corners. */
const CORNER_RADIUS_RATIO = 0.225;

interface ProviderLogoProps {
  provider: Provider;
  size: number;
}

/** A service's square logo, or its name. VoiceOver skips it, so label its parent. */
export function ProviderLogo({ provider, size }: ProviderLogoProps): ReactNode {
  return (
    <Card
      aria-hidden
      className="items-center justify-center bg-overlay"
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <CatalogImage
        kind="logo"
        path={provider.logoPath}
        width={size}
        fallback={
          <Text
            variant="caption"
            className="text-center"
            allowFontScaling={false}
            numberOfLines={2}
          >
            {provider.name}
          </Text>
        }
      />
    </Card>
  );
}
