import { createCell } from "../cell";
import type { Storage } from "../ports";
import { fail, ok, type Result } from "../result";
import { isLongAbsence, type ClockReading, type Departure } from "./absence";
import type { AuthenticationFailure, ScreenLock } from "./screen-lock";

/** Present while the lock is on. It is outside the store, so no import or erasure reaches it. */
const LOCK_KEY = "diary-lock";

export type LockState = {
  setting: "loading" | "off" | "on" | "unreadable";
  /** Whether the owner has to authenticate before the diary shows. */
  isLocked: boolean;
  /** Whether the prompt is still to be shown without a tap. It is shown once for each locking. */
  isPromptDue: boolean;
  /** Set while the app is not in the foreground. */
  departure?: Departure;
};

export type LockFailure = AuthenticationFailure | "notSaved";

type Services = { storage: Storage; screenLock: ScreenLock; readClocks: () => ClockReading };

const INITIAL: LockState = { setting: "loading", isLocked: false, isPromptDue: false };

/** Decides when the diary is locked. It guards the screen and encrypts nothing. */
export function createLock({ storage, screenLock, readClocks }: Services) {
  const state = createCell(INITIAL);

  function update(changes: Partial<LockState>) {
    state.set({ ...state.get(), ...changes });
  }

  function readSetting() {
    return storage.getItem(LOCK_KEY).then(
      (value) => (value === null ? "off" : "on"),
      () => "unreadable" as const,
    );
  }

  function saveSetting(isOn: boolean): Promise<boolean> {
    return (isOn ? storage.setItem(LOCK_KEY, "on") : storage.removeItem(LOCK_KEY)).then(
      () => true,
      () => false,
    );
  }

  return {
    get: state.get,
    subscribe: state.subscribe,

    async load(): Promise<void> {
      const setting = await readSetting();
      update({ setting, isLocked: setting !== "off", isPromptDue: setting !== "off" });
    },

    reset: () => state.set(INITIAL),

    /** Of several reports of one departure, the first that is not for a prompt counts. */
    leave(isForSystemPrompt: boolean): void {
      if (state.get().departure?.isForSystemPrompt === false) return;
      update({ departure: { at: readClocks(), isForSystemPrompt } });
    },

    comeBack(): void {
      const { departure } = state.get();
      const locks = isLockOn(state.get()) && departure && isLongAbsence(departure, readClocks());
      update({ departure: undefined, ...(locks && { isLocked: true, isPromptDue: true }) });
    },

    /**
     * Once the phone's screen lock has been removed, nothing is left to check with. That is reported
     * first, and a call with `mayTurnOff` then turns the lock off and opens the diary.
     */
    async unlock(
      prompt: string,
      { mayTurnOff = false } = {},
    ): Promise<Result<undefined, LockFailure>> {
      update({ isPromptDue: false });
      const answer = await screenLock.authenticate(prompt);
      if (!answer.ok && answer.error !== "noScreenLock") return answer;

      let { setting } = state.get();
      if (setting === "unreadable") setting = await readSetting();
      if (!answer.ok && setting === "on") {
        if (!mayTurnOff) return answer;
        // The owner gets in even if this write fails.
        await saveSetting(false);
        setting = "off";
      }
      update({ setting, isLocked: false });
      return ok(undefined);
    },

    async turn(isOn: boolean, prompt: string): Promise<Result<undefined, LockFailure>> {
      const answer = await screenLock.authenticate(prompt);
      if (!answer.ok && (isOn || answer.error !== "noScreenLock")) return answer;
      if (!(await saveSetting(isOn))) return fail("notSaved");
      update({ setting: isOn ? "on" : "off" });
      return ok(undefined);
    },
  };
}

/** A setting that cannot be read counts as on. */
export function isLockOn({ setting }: LockState): boolean {
  return setting === "on" || setting === "unreadable";
}
