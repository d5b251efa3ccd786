import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { interceptBackButton } from "@/lib/device/back-button";
import { guardClosing } from "@/lib/device/window";
import { useI18n } from "@/lib/live/i18n";

import { ask } from "./dialog";

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * Asks before unsaved changes are left, whether by the close button, Android's back gesture,
 * iOS's swipe or a browser's Back. With `onDiscard` the changes are a stored draft, which can also
 * be kept. Returns the way out for after a save, which does not ask.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isDone = useRef(false);

  useEffect(() => {
    isDone.current = false;
    return () => {
      isDone.current = true;
    };
  }, []);

  const hasDraft = onDiscard !== undefined;
  const isAtRisk = hasChanges && !hasDraft;
  useEffect(() => guardClosing(() => isAtRisk), [isAtRisk]);
  useEffect(
    () => interceptBackButton(() => isAtRisk && navigation.isFocused(), goBack),
    [isAtRisk, navigation],
  );

  async function mayLeave(): Promise<boolean> {
    if (isDone.current) return true;
    const answer = await ask({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      choices: [
        { value: "discard", label: t("common.discard"), kind: "danger" },
        ...(onDiscard
          ? [{ value: "keep", label: t("common.keepDraft"), kind: "soft" as const }]
          : []),
      ],
      cancel: t("common.keepEditing"),
    });
    if (answer === "discard") onDiscard?.();
    return answer !== undefined;
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  return function leave() {
    // A slow save can end after the editor was closed, or twice after a double tap.
    if (isDone.current || !navigation.isFocused()) return;
    isDone.current = true;
    goBack();
  };
}
