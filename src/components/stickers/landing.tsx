import { useEffect, type ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { tick } from "@/lib/device/haptics";

/** Presses a sticker down onto the page, once, as it appears. */
export function Landing({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : 1.35);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    tick();
    scale.set(
      withSequence(
        withTiming(0.92, { duration: 130 }),
        withSpring(1, { duration: 260, dampingRatio: 0.5 }),
      ),
    );
  }, [isMotionReduced, scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
