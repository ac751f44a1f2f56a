import { clsx } from "clsx";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { atomFamily } from "jotai-family";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const ACTION_BUTTON_WIDTH = 88;

const FILL_CLASS_NAMES = {
  watchlist: "bg-watchlist-solid",
  watched: "bg-watched-solid",
  destructive: "bg-destructive-solid",
};

interface SwipeAction {
  label: string;
  icon: IconName;
  color: keyof typeof FILL_CLASS_NAMES;
  onPress: () => void;
}

function SwipeActionButton({ label, icon, color, onPress }: SwipeAction): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        "flex-1 items-center justify-center gap-1 px-1 active:opacity-80",
        FILL_CLASS_NAMES[color],
      )}
    >
      <Icon name={icon} size={22} />
      <Text variant="metadata" className="text-center font-medium" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The `itemKey` of the one row whose actions are showing. */
const swipedItemKeyAtom = atom<string | null>(null);
const isSwipedAtom = atomFamily((itemKey: string) =>
  atom((get) => get(swipedItemKeyAtom) === itemKey),
);

/**
 * Reads the current key, because after a short flick the UI thread calls the `onSwipeableClose`
 * of a render in which `isSwiped` was still false.
 */
const closeRowAtom = atom(null, (get, set, itemKey: string) => {
  if (get(swipedItemKeyAtom) === itemKey) set(swipedItemKeyAtom, null);
});

interface SwipeRowProps {
  itemKey: string;
  accessibilityLabel: string;
  actions: SwipeAction[];
  onPress: () => void;
  children: ReactNode;
}

/** A list row whose `actions` appear on a swipe to the left and in VoiceOver's actions rotor. */
export function SwipeRow({
  itemKey,
  accessibilityLabel,
  actions,
  onPress,
  children,
}: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useAtomValue(isSwipedAtom(itemKey));
  const setSwipedItemKey = useSetAtom(swipedItemKeyAtom);
  const closeRow = useSetAtom(closeRowAtom);

  // Closes the row when another one is swiped, or when FlashList recycles it for another item.
  useLayoutEffect(() => {
    if (!isSwiped) return undefined;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.close();
      closeRow(itemKey);
    };
  }, [isSwiped, itemKey, closeRow]);

  function renderActions(): ReactNode {
    return (
      <View className="flex-row" style={{ width: actions.length * ACTION_BUTTON_WIDTH }}>
        {isSwiped &&
          actions.map((action) => (
            <SwipeActionButton
              key={action.label}
              {...action}
              onPress={() => {
                closeRow(itemKey);
                action.onPress();
              }}
            />
          ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_BUTTON_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedItemKey(itemKey)}
      onSwipeableClose={() => closeRow(itemKey)}
    >
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={isSwiped ? undefined : onPress}
        className="bg-background active:bg-card"
      >
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}
