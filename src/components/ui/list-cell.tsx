import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList throws if a layout event arrives for an index that the list no longer has
 * (https://github.com/Shopify/flash-list/issues/2291). This cell reports such an event under its
 * current index, and drops it once unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const currentHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandlerRef.current?.(event)} />;
}
