import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";

import { Icon } from "./icon";
import { Menu, type MenuItem } from "./menu";
import { Text } from "./text";

interface ChipContentProps {
  label: string;
  isSelected: boolean;
  hasMenu?: boolean;
}

/** A 36-point capsule inside a 44-point touch target. */
function ChipContent({ label, isSelected, hasMenu = false }: ChipContentProps): ReactNode {
  const color = isSelected ? "on-accent" : "foreground";
  return (
    <View className="py-1">
      <View
        className={clsx(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-0.5 rounded-full pl-3.5",
          hasMenu ? "pr-2" : "pr-3.5",
          isSelected ? "bg-foreground" : "bg-overlay/75",
        )}
      >
        <Text variant="callout" color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="keyboard_arrow_down" size={18} color={color} />}
      </View>
    </View>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="active:opacity-70"
    >
      <ChipContent label={label} isSelected={isSelected} />
    </Pressable>
  );
}

interface MenuChipProps {
  label: string;
  isSelected: boolean;
  items: MenuItem[];
}

export function MenuChip({ label, isSelected, items }: MenuChipProps): ReactNode {
  return (
    <Menu accessibilityLabel={label} sections={[items]}>
      <ChipContent label={label} isSelected={isSelected} hasMenu />
    </Menu>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One chip per option, of which one is selected. Render it inside a `ChipRow`. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** Lays chips out in one line that scrolls when it overflows. It includes the screen margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
