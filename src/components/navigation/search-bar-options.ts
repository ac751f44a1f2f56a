import type { SearchBarProps } from "react-native-screens";

import { getThemeColor } from "@/lib/theme-colors";

/** Returns `headerSearchBarOptions` for a native search bar that stays visible below the title. */
export function getSearchBarOptions(
  placeholder: string,
  onChangeText: (text: string) => void,
): SearchBarProps {
  const foregroundColor = getThemeColor("foreground");
  return {
    placeholder,
    placement: "stacked",
    allowToolbarIntegration: false,
    autoCapitalize: "none",
    hideWhenScrolling: false,
    obscureBackground: false,
    headerIconColor: foregroundColor,
    hintTextColor: getThemeColor("muted"),
    textColor: foregroundColor,
    tintColor: getThemeColor("accent"),
    onChangeText: (event) => onChangeText(event.nativeEvent.text),
    onCancelButtonPress: () => onChangeText(""),
  };
}
