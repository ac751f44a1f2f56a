import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useDebounce } from "use-debounce";

export const DOUBLE_TAP_INTERVAL_MS = 300;

const styles = StyleSheet.create({
  blocking: { pointerEvents: "box-only" },
  idle: { pointerEvents: "box-none" },
});

interface DoubleTapGuardProps extends ViewProps {
  /** Identifies what a press on the children would do. */
  actionKey: string | number | boolean | undefined;
}

/**
 * Blocks touches briefly after `actionKey` changes. Otherwise the second tap of a double tap would
 * trigger the action that has replaced the first one, such as marking the following episode.
 */
export function DoubleTapGuard({ actionKey, style, ...props }: DoubleTapGuardProps): ReactNode {
  const [settledKey] = useDebounce(actionKey, DOUBLE_TAP_INTERVAL_MS);
  const pointerStyle = settledKey === actionKey ? styles.idle : styles.blocking;
  // A change of `pointerEvents` would otherwise flatten the view and reparent its children.
  return <View {...props} collapsable={false} style={[style, pointerStyle]} />;
}
