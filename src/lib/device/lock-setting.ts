import { Directory, File, Paths } from "expo-file-system";

import type { LockSetting } from "../lock/lock";

// The iOS build keeps the folder of this name out of backups, so the lock stays with this phone.
const FOLDER = "lock";
const MARKER = "on";

/**
 * An empty file, present while the lock is on. async-storage can lose all of its keys, and the safety
 * copy, which outlasts that, would then be offered to whoever holds the phone.
 */
export const deviceLockSetting: LockSetting = {
  read() {
    const folder = new Directory(Paths.document, FOLDER);
    // Listing throws on a fault, where the file's `exists` would answer no.
    return folder.exists && folder.list().some(({ name }) => name === MARKER);
  },
  write(isOn) {
    const marker = new File(Paths.document, FOLDER, MARKER);
    if (marker.exists === isOn) return;
    if (isOn) marker.create({ intermediates: true });
    else marker.delete();
  },
};
