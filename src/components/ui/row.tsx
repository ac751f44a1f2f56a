import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const ROW_CLASS_NAME = "min-h-13 flex-row items-center gap-3 px-4 py-2 active:bg-separator";

interface RowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row that opens a screen or starts an action. */
export function Row({ icon, label, value, isDestructive = false, onPress }: RowProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className={ROW_CLASS_NAME}>
      <Icon name={icon} color={isDestructive ? "destructive" : "accent"} />
      <Text
        variant="row"
        color={isDestructive ? "destructive" : "foreground"}
        className="flex-1 font-normal"
      >
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="callout" color="muted" className="max-w-2/5 font-normal" numberOfLines={1}>
          {value}
        </Text>
      )}
      <Icon name="chevron_right" color="muted" />
    </Pressable>
  );
}

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** "radio" for one choice among the rows, "checkbox" for several. */
  role?: "radio" | "checkbox";
  leading?: ReactNode;
}

/** A row that shows a checkmark while it is chosen. */
export function CheckRow({
  label,
  isChecked,
  onPress,
  role = "radio",
  leading,
}: CheckRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={ROW_CLASS_NAME}
    >
      {leading}
      <Text variant="row" className="flex-1 font-normal">
        {label}
      </Text>
      {isChecked && <Icon name="check" color="accent" size={22} />}
    </Pressable>
  );
}
