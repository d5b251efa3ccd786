import { useEffect, useRef, type RefObject } from "react";
import { Platform, type TextInput } from "react-native";

import { useCell } from "@/lib/live/hooks";
import { isDiaryInView } from "@/lib/live/in-view";

import { KeyboardController } from "./keyboard";

// The splash fades for 400 ms after it is told to hide.
const SPLASH_FADE_MS = 450;

/**
 * Focuses a new field once, as soon as neither the splash nor the lock covers it. Returns the value
 * for its `autoFocus` prop, which serves a field that reaches the window later than that.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, isWanted: boolean): boolean {
  const isDue = useCell(isDiaryInView, (isInView) => isWanted && isInView);
  const isPending = useRef(isWanted);

  useEffect(() => {
    if (!isWanted) isPending.current = false;
    if (!isDue || !isPending.current) return;
    isPending.current = false;
    input.current?.focus();
    if (Platform.OS !== "android") return;
    // Android opens no keyboard for a window that is still behind the splash, and React Native
    // ignores a second `focus()` on the field that has the focus.
    const timer = setTimeout(() => {
      if (input.current?.isFocused()) KeyboardController.setFocusTo("current");
    }, SPLASH_FADE_MS);
    return () => clearTimeout(timer);
  }, [input, isWanted, isDue]);

  return isDue;
}
