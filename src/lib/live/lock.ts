import { AppState, Platform, type AppStateStatus } from "react-native";

import { watchInputs } from "../cell";
import { deviceClock } from "../device/locale";
import { deviceLockSetting } from "../device/lock-setting";
import { deviceScreenLock, setWindowSecure } from "../device/screen-lock";
import { isSystemPromptShowing } from "../device/system-prompt";
import { createLock, isLockOn } from "../lock/lock";
import { useCell } from "./hooks";

/** What the phone reports while a system prompt is over the app. */
const BEHIND_PROMPT: AppStateStatus = Platform.OS === "ios" ? "inactive" : "background";

export const lock = createLock({
  stored: deviceLockSetting,
  screenLock: deviceScreenLock,
  readClocks: () => ({ wall: deviceClock.now(), monotonic: performance.now() }),
});

/** Loads the lock's setting and follows the app out of the foreground and back. */
export function startLock(): () => void {
  function follow(status: AppStateStatus) {
    if (status === "active") lock.comeBack();
    if (status === "inactive" || status === "background") {
      lock.leave(status === BEHIND_PROMPT && isSystemPromptShowing());
    }
  }

  const appState = AppState.addEventListener("change", follow);
  const stopSecuring = watchInputs(
    [lock],
    () => [isLockOn(lock.get())],
    () => setWindowSecure(isLockOn(lock.get())),
  );
  follow(AppState.currentState);
  lock.load();

  return () => {
    appState.remove();
    // This also releases the window, without which the library would not secure the next one.
    lock.reset();
    stopSecuring();
  };
}

/**
 * `covered` lasts from leaving the app until it is known whether the return locks it, so that the
 * diary shows neither in the app switcher nor for a moment before the lock screen.
 */
export function useVisibility(): "visible" | "covered" | "locked" {
  return useCell(lock, (state) => {
    if (state.isLocked) return "locked";
    if (!state.departure || !isLockOn(state)) return "visible";
    // On iOS the diary can stay behind a prompt, since a move to another app is reported as well.
    return Platform.OS === "ios" && state.departure.isForSystemPrompt ? "visible" : "covered";
  });
}
