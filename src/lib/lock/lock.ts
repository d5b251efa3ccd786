import { createCell } from "../cell";
import { fail, ok, type Result } from "../result";
import { isLongAbsence, type ClockReading, type Departure } from "./absence";
import type { AuthenticationFailure, ScreenLock } from "./screen-lock";

/** Whether the lock is on. It is outside the store, so no import or erasure reaches it. Both can throw. */
export type LockSetting = { read: () => boolean; write: (isOn: boolean) => void };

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

type Services = { stored: LockSetting; screenLock: ScreenLock; readClocks: () => ClockReading };

const INITIAL: LockState = { setting: "loading", isLocked: false, isPromptDue: false };

/** Decides when the diary is locked. It guards the screen and encrypts nothing. */
export function createLock({ stored, screenLock, readClocks }: Services) {
  const state = createCell(INITIAL);

  function update(changes: Partial<LockState>) {
    state.set({ ...state.get(), ...changes });
  }

  function readSetting(): LockState["setting"] {
    try {
      return stored.read() ? "on" : "off";
    } catch {
      return "unreadable";
    }
  }

  function saveSetting(isOn: boolean): boolean {
    try {
      stored.write(isOn);
      return true;
    } catch {
      return false;
    }
  }

  return {
    get: state.get,
    subscribe: state.subscribe,

    load(): void {
      const setting = readSetting();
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
      if (setting === "unreadable") setting = readSetting();
      if (!answer.ok && setting === "on") {
        if (!mayTurnOff) return answer;
        // The owner gets in even if this write fails.
        saveSetting(false);
        setting = "off";
      }
      update({ setting, isLocked: false });
      return ok(undefined);
    },

    async turn(isOn: boolean, prompt: string): Promise<Result<undefined, LockFailure>> {
      const answer = await screenLock.authenticate(prompt);
      if (!answer.ok && (isOn || answer.error !== "noScreenLock")) return answer;
      if (!saveSetting(isOn)) return fail("notSaved");
      update({ setting: isOn ? "on" : "off" });
      return ok(undefined);
    },
  };
}

/** A setting that cannot be read counts as on. */
export function isLockOn({ setting }: LockState): boolean {
  return setting === "on" || setting === "unreadable";
}
