import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const LABEL = "Include my lists";

interface ListsSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ListsSwitch({ isOn, onChange }: ListsSwitchProps): ReactNode {
  return (
    <Card className="mx-4 mt-3 flex-row items-center gap-3 px-4 py-3">
      <Icon name="list" color="accent" />
      <View accessible className="flex-1">
        <Text className="font-medium">{LABEL}</Text>
        <Text variant="metadata" color="muted">
          Unseen titles go to the Watchlist.
        </Text>
      </View>
      <Switch
        aria-label={LABEL}
        value={isOn}
        onValueChange={onChange}
        style={{ alignSelf: "center" }}
        trackColorOnClassName="accent-accent"
      />
    </Card>
  );
}
