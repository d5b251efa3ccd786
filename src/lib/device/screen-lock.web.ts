import type { ScreenLock } from "../lock/screen-lock";
import { fail } from "../result";

export const deviceScreenLock: ScreenLock = { authenticate: async () => fail("noScreenLock") };

export function setWindowSecure(_isSecure: boolean): void {}
