import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ProviderLogo } from "@/components/catalog/provider-logo";
import { CheckRow } from "@/components/ui/row";
import { Separator } from "@/components/ui/separator";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import type { Provider } from "@/core/offers/offers";

const LOGO_SIZE = 40;

interface ServiceRowProps {
  provider: Provider;
  isChecked: boolean;
  onPress: () => void;
}

export function ServiceRow({ provider, isChecked, onPress }: ServiceRowProps): ReactNode {
  return (
    <>
      <CheckRow
        role="checkbox"
        label={provider.name}
        isChecked={isChecked}
        onPress={onPress}
        leading={<ProviderLogo provider={provider} size={LOGO_SIZE} />}
      />
      <Separator className="mr-4 ml-17" />
    </>
  );
}

export function ServiceRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {range(9).map((index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-2">
          <SkeletonBlock className="rounded-lg" style={{ width: LOGO_SIZE, height: LOGO_SIZE }} />
          <SkeletonBlock className={index % 2 === 0 ? "w-1/4" : "w-2/5"} />
        </View>
      ))}
    </Skeleton>
  );
}
