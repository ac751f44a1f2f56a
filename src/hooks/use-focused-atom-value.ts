import { useIsFocused } from "expo-router";
import { type Atom, atom, useAtomValue, useStore } from "jotai";
import { useMemo } from "react";

/**
 * Like `useAtomValue`, but keeps the last value while the screen is hidden. Use it for a list that
 * derives from the whole library: jotai recomputes every subscribed atom inside each action.
 */
export function useFocusedAtomValue<Value>(sourceAtom: Atom<Value>): Value {
  const store = useStore();
  const isFocused = useIsFocused();
  // jotai requires a stable atom, so this memoization is not left to React Compiler.
  const subscribedAtom = useMemo(
    () => (isFocused ? sourceAtom : atom(store.get(sourceAtom))),
    [isFocused, sourceAtom, store],
  );
  return useAtomValue(subscribedAtom);
}
