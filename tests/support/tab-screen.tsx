import { type ReactNode, useState } from "react";
import { View, type ViewProps } from "react-native";

/**
 * Replaces a native tab's container. It hides an unselected tab from queries, as UIKit hides it
 * from the user. Unlike the native one, it renders nothing until the tab is first selected.
 */
export function TabScreen({ children, ...props }: ViewProps): ReactNode {
  const isSelected = props.pointerEvents !== "none";
  const [hasBeenSelected, setHasBeenSelected] = useState(isSelected);
  if (isSelected && !hasBeenSelected) setHasBeenSelected(true);
  return (
    <View {...props} aria-hidden={!isSelected}>
      {hasBeenSelected && children}
    </View>
  );
}
