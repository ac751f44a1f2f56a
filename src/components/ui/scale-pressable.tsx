import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 200, dampingRatio: 0.8 };

interface ScalePressableProps extends PressableProps {
  children: ReactNode;
}

/** A pressable card that shrinks under the finger. Reanimated honours Reduce Motion. */
export function ScalePressable({ children, onPressIn, ...props }: ScalePressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={(event) => {
        scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING));
        onPressIn?.(event);
      }}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
    >
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </Pressable>
  );
}
