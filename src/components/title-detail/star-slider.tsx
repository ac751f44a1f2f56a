import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon } from "@/components/ui/icon";
import {
  adjustRating,
  getRatingAtPosition,
  getStarFill,
  MAX_RATING,
  STAR_COUNT,
} from "@/core/library/star-rating";

const STAR_PADDING = 3;

/** The movement in points after which a touch is either a drag along the stars or a scroll. */
const DRAG_THRESHOLD = 8;

interface StarProps {
  size: number;
  fill: number;
}

function Star({ size, fill }: StarProps): ReactNode {
  return (
    <View style={{ marginHorizontal: STAR_PADDING }}>
      <View className="opacity-40">
        <Icon name="star_filled" size={size} color="secondary" />
      </View>
      <View className="absolute overflow-hidden" style={{ width: size * fill }}>
        <Icon name="star_filled" size={size} color="accent" />
      </View>
    </View>
  );
}

interface StarSliderProps {
  rating: number | null;
  starSize: number;
  /** Reports the rating under the finger during a drag. */
  onDrag: (rating: number | null) => void;
  /** Reports the result of a tap, a drag or a VoiceOver adjustment. */
  onCommit: (rating: number | null) => void;
}

export function StarSlider({ rating, starSize, onDrag, onCommit }: StarSliderProps): ReactNode {
  const width = STAR_COUNT * (starSize + 2 * STAR_PADDING);
  const tap = Gesture.Tap()
    .withTestId("rating-tap")
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onCommit(getRatingAtPosition(x / width)));
  const drag = Gesture.Pan()
    .withTestId("rating-drag")
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onDrag(getRatingAtPosition(x / width)))
    .onEnd(({ x }) => onCommit(getRatingAtPosition(x / width)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Your rating"
        aria-valuetext={rating === null ? "Not rated" : `${rating} out of ${MAX_RATING}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(adjustRating(rating, nativeEvent.actionName === "increment" ? 1 : -1))
        }
        className="h-13 flex-row items-center"
      >
        {range(STAR_COUNT).map((starIndex) => (
          <Star key={starIndex} size={starSize} fill={getStarFill(rating, starIndex)} />
        ))}
      </View>
    </GestureDetector>
  );
}
