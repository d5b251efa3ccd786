import type { Result } from "../result";

export type AuthenticationFailure = "cancelled" | "refused" | "lockedOut" | "noScreenLock";

/** The phone's own face, fingerprint or passcode check. */
export type ScreenLock = {
  authenticate: (prompt: string) => Promise<Result<undefined, AuthenticationFailure>>;
};
