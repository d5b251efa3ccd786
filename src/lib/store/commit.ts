import type { VersionCause } from "../records/version";
import { isFullDisk, type Changes } from "../storage/disk";
import type { Data } from "./data";
import { changesBetween } from "./documents";
import { routesBetween } from "./room";

/** Tries each route until one fits, and walks back one that fails. `stored` is what storage holds. */
export async function commit(
  writeChanges: (changes: Changes) => Promise<void>,
  saved: Data,
  next: Data,
  cause: VersionCause,
): Promise<{ stored: Data; error?: "storageFull" | "writeFailed" }> {
  let stored = saved;

  async function write(data: Data): Promise<void> {
    const changes = changesBetween(stored, data);
    if (changes.size > 0) await writeChanges(changes);
    stored = data;
  }

  async function follow(route: readonly Data[]): Promise<boolean> {
    const passed: Data[] = [];
    try {
      for (const data of route) {
        const from = stored;
        await write(data);
        passed.unshift(from);
      }
      return true;
    } catch (error) {
      for (const data of passed) await write(data);
      if (isFullDisk(error)) return false;
      throw error;
    }
  }

  try {
    for (const route of routesBetween(saved, next, cause)) {
      if (await follow(route)) return { stored };
    }
    return { stored, error: "storageFull" };
  } catch {
    return { stored, error: "writeFailed" };
  }
}
