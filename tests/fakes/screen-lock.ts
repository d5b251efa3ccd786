import { Platform } from "react-native";

import { phone } from "./phone";

const isIos = Platform.OS === "ios";

/** What each platform's module calls the way a prompt ended. */
const ERRORS = {
  cancel: "user_cancel",
  interrupted: isIos ? "system_cancel" : "user_cancel",
  refuse: isIos ? "authentication_failed" : "unknown",
  lockOut: "lockout",
  noBiometrics: isIos ? "not_enrolled" : "not_available",
};

type Answer = "pass" | keyof typeof ERRORS;

function factorySettings() {
  return {
    isSet: true,
    /** Given to each prompt at once. Without one, a prompt waits for `answer`. */
    standingAnswer: "pass" as Answer | undefined,
    prompts: [] as { promptMessage: string; disableDeviceFallback?: boolean }[],
    pending: undefined as ((result: object) => void) | undefined,
    /** Android's FLAG_SECURE on the present activity. */
    isWindowSecure: false,
    isBroken: false,
  };
}

/** The phone's screen lock, behind the two libraries' native modules. Their own JavaScript runs. */
export const screenLock = {
  ...factorySettings(),
  reset() {
    settle({ success: false, error: ERRORS.interrupted });
    Object.assign(screenLock, factorySettings());
  },
  /** The result arrives before the app is active again. */
  async answer(answer: Answer) {
    settle(answer === "pass" ? { success: true } : { success: false, error: ERRORS[answer] });
    for (let turn = 0; turn < 20; turn++) await Promise.resolve();
    report("active");
  },
};

export const localAuthenticationModule = {
  async authenticateAsync(options) {
    if (screenLock.isBroken) throw new Error("The current activity is no longer available");
    if (!screenLock.isSet) {
      return { success: false, error: isIos ? "passcode_not_set" : "not_enrolled" };
    }
    // Android refuses a second prompt, and on iOS it takes the place of the first.
    if (screenLock.pending && !isIos) return { success: false, error: "app_cancel" };
    settle({ success: false, error: "system_cancel" });

    screenLock.prompts.push(options);
    const result = new Promise((resolve) => (screenLock.pending = resolve));
    await Promise.resolve();
    // Android pauses the app only for the passcode, which is the harder case.
    report(isIos ? "inactive" : "background");
    if (screenLock.standingAnswer) void screenLock.answer(screenLock.standingAnswer);
    return result;
  },
  ...(!isIos && {
    cancelAuthenticate: async () => settle({ success: false, error: "user_cancel" }),
  }),
};

export const screenCaptureModule = {
  preventScreenCapture: async () => void (screenLock.isWindowSecure = true),
  allowScreenCapture: async () => void (screenLock.isWindowSecure = false),
};

function settle(result: object) {
  screenLock.pending?.(result);
  screenLock.pending = undefined;
}

function report(state: string) {
  phone.appStateListeners.forEach((listener) => listener(state));
}
