import { FlashList } from "@shopify/flash-list";
import { DateTime } from "luxon";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { Modal } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, withSpring, withTiming } from "react-native-reanimated";

import { runWhenIdle } from "@/lib/live/idle";
import { FieldsSchema } from "@/lib/records/fields";

// A module runs when it is first used (see babel.config.js), so naming an export is what loads it.
// These are the large ones that Today does without, in the order in which they tend to be needed.
const LARGE_MODULES = [
  () => FieldsSchema,
  () => Animated,
  () => [Animated.View, useAnimatedStyle, withSpring, withTiming],
  () => [useForm, Modal],
  () => FlashList,
  () => [Gesture, GestureDetector],
  () => Swipeable,
  () => DateTime,
];

/** Loads what the launch left out, so that no later tap has to wait for it. */
export function usePreload(): void {
  useEffect(() => runWhenIdle(LARGE_MODULES), []);
}
