import type { SearchBarProps } from "react-native-screens";

import { useThemeColor } from "./use-theme-color";

/** Returns `headerSearchBarOptions` for a native search bar that stays visible below the title. */
export function useSearchBarOptions(
  placeholder: string,
  onChangeText: (text: string) => void,
): SearchBarProps {
  const foregroundColor = useThemeColor("foreground");
  return {
    placeholder,
    placement: "stacked",
    allowToolbarIntegration: false,
    autoCapitalize: "none",
    hideWhenScrolling: false,
    obscureBackground: false,
    headerIconColor: foregroundColor,
    hintTextColor: useThemeColor("muted"),
    textColor: foregroundColor,
    tintColor: useThemeColor("accent"),
    onChangeText: (event) => onChangeText(event.nativeEvent.text),
    onCancelButtonPress: () => onChangeText(""),
  };
}
