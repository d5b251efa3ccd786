import { Gesture } from "react-native-gesture-handler";

const SWIPE_DISTANCE = 56;

/** A sideways swipe that turns a page: by 1 to the next, by -1 to the one before. */
export function turnGesture(onTurn: (by: 1 | -1, speed: number) => void) {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX, velocityX }, isComplete) => {
      if (!isComplete || Math.abs(translationX) <= SWIPE_DISTANCE) return;
      onTurn(translationX < 0 ? 1 : -1, Math.abs(velocityX));
    });
}
