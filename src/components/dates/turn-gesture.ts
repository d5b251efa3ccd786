import { Gesture } from "react-native-gesture-handler";

const SWIPE_DISTANCE = 56;
const FLICK_MS = 500;

/** A sideways swipe that turns a page: by 1 to the next, by -1 to the one before. */
export function turnGesture(onTurn: (by: 1 | -1, isFlick: boolean) => void) {
  // The worklets plugin would give each callback its own copy of a plain variable.
  const touch = { beganAt: 0 };
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onBegin(() => {
      touch.beganAt = Date.now();
    })
    .onEnd(({ translationX }, isComplete) => {
      if (!isComplete || Math.abs(translationX) <= SWIPE_DISTANCE) return;
      onTurn(translationX < 0 ? 1 : -1, Date.now() - touch.beganAt < FLICK_MS);
    });
}
