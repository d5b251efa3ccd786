import { eraseEverything } from "../backup/erase";
import type { Pace } from "../backup/pace";
import { createSafetyCopy } from "../backup/safety-copy";
import { createCell } from "../cell";
import { stampOf } from "../dates";
import { deviceFiles } from "../device/files";
import { deviceNotifier } from "../device/notifier";
import { ok } from "../result";
import { drafts } from "./diary";
import { foregrounds } from "./now";
import { services, store } from "./services";

// Typing changes the store twice a second, so the copy waits for a pause.
const QUIET_MS = 5000;
const FRAME_MS = 12;

export const files = deviceFiles;
export const safetyCopy = createSafetyCopy(services, drafts, files.copyPlace);

/** Counts the times that all data was deleted, so that screens can forget what was typed in them. */
export const erasures = createCell(0);

export function eraseAllData() {
  erasures.set(erasures.get() + 1);
  // A delivered reminder still shows its task's title.
  deviceNotifier.clearDelivered().catch(() => undefined);
  return eraseEverything(store, drafts, safetyCopy, files);
}

export function dismissBackupBanner() {
  return store.update((next) => {
    next.device.backupBannerDismissedAt = stampOf(services.clock.now());
    return ok(undefined);
  });
}

/** A pace that works for `workMs` at a stretch, then reports and lets a frame be drawn. */
export function framePace(workMs: number, report?: (done: number) => void): Pace {
  let restAt = -Infinity;
  return async (done) => {
    if (performance.now() < restAt) return;
    report?.(done);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    restAt = performance.now() + workMs;
  };
}

/** Clears the last run's files from the cache, and offers and renews the safety copy. */
export function startBackupCare(): () => void {
  let { damage } = store.get();
  let hasFailed = false;
  let quiet: ReturnType<typeof setTimeout> | undefined;

  async function keepCopy() {
    hasFailed = !(await safetyCopy.keep(framePace(FRAME_MS))).ok;
  }

  function waitForQuiet() {
    clearTimeout(quiet);
    // On a full disk, trying again after every save would only slow the app.
    if (!hasFailed) quiet = setTimeout(keepCopy, QUIET_MS);
  }

  const soon = setTimeout(() => {
    void safetyCopy.check();
    waitForQuiet();
    try {
      files.clearCache();
    } catch {
      // The next start tries again, and the system purges the cache too.
    }
  });
  const stops = [
    store.subscribe(() => {
      if (damage !== store.get().damage) void safetyCopy.check();
      damage = store.get().damage;
      waitForQuiet();
    }),
    foregrounds.subscribe(() => {
      hasFailed = false;
      waitForQuiet();
    }),
  ];

  return () => {
    clearTimeout(soon);
    clearTimeout(quiet);
    for (const stop of stops) stop();
  };
}
