import type { LockSetting } from "../lock/lock";

export const deviceLockSetting: LockSetting = { read: () => false, write() {} };
