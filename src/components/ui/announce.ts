import { AccessibilityInfo } from "react-native";

import { whenDiaryInView } from "@/lib/live/in-view";

/** Has a screen reader say the words, but never on a locked diary. */
export function announce(words: string): void {
  void whenDiaryInView().then(() => AccessibilityInfo.announceForAccessibility(words));
}
