import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import SwitchSelector from "react-native-switch-selector";

import { playSelectionHaptic } from "@/lib/haptics";
import { getThemeColor } from "@/lib/theme-colors";

import type { SingleChoiceProps } from "./chip";
import { Text } from "./text";

/**
 * SwitchSelector draws the track and the sliding thumb. Its own buttons report no selected state
 * to VoiceOver, so they stay blank and tabs are laid over them.
 */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectIndex(index: number): void {
    const option = options[index];
    // SwitchSelector also calls `onPress` when its `value` prop changes.
    if (!option || index === selectedIndex) return;
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View>
      <View aria-hidden>
        <SwitchSelector
          options={options.map((_option, index) => ({ label: "", value: index }))}
          initial={selectedIndex}
          value={selectedIndex}
          onPress={selectIndex}
          animationDuration={useReducedMotion() ? 0 : 100}
          backgroundColor={getThemeColor("raised")}
          buttonColor={getThemeColor("accent")}
          buttonMargin={3}
          height={38}
        />
      </View>
      <View
        // iOS has no trait for "tab" or "tablist". It announces the children of a "tabbar" as tabs.
        accessibilityRole={process.env.EXPO_OS === "ios" ? "tabbar" : "tablist"}
        collapsable={false}
        className="absolute inset-0 flex-row"
      >
        {options.map(({ label }, index) => (
          <Pressable
            key={label}
            role="tab"
            aria-selected={index === selectedIndex}
            onPress={() => selectIndex(index)}
            className="flex-1 items-center justify-center px-2 active:opacity-70"
          >
            <Text
              color={index === selectedIndex ? "on-accent" : "secondary"}
              className="font-medium"
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
