import { FlashList } from "@shopify/flash-list";
import { randomUUID } from "expo-crypto";
import { impactAsync } from "expo-haptics";
import { DateTime } from "luxon";
import { en } from "make-plural";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { Modal } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { runWhenIdle } from "@/lib/live/idle";

import { Timeline } from "../diary/timeline";
import { EntryEditor } from "../entry/entry-editor";
import { Landing } from "../stickers/landing";
import { StickerPicker } from "../stickers/sticker-picker";

// A module runs when it is first used (see babel.config.js), so naming an export is what loads it.
// Today does without these. They are in the order in which they tend to be needed.
const LEFT_OUT = [
  () => [randomUUID, impactAsync],
  () => splitGraphemes,
  () => Animated,
  () => [Animated.View, useAnimatedStyle, useReducedMotion],
  () => [Landing, withSequence, withSpring, withTiming],
  () => [StickerPicker, Modal],
  () => [EntryEditor, useForm],
  () => [Timeline, FlashList],
  () => [Gesture, GestureDetector],
  () => Swipeable,
  () => [DateTime, en],
];

/** Loads what the launch left out, so that no later tap has to wait for it. True once done. */
export function usePreload(): boolean {
  const [isDone, setDone] = useState(false);
  useEffect(() => runWhenIdle([...LEFT_OUT, () => setDone(true)]), []);
  return isDone;
}
