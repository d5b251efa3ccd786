import { DAY_MS, stampOf, type Stamp } from "../dates";
import type { Data } from "../store/data";

const DUE_AFTER_MS = 30 * DAY_MS;
const DISMISSED_FOR_MS = 7 * DAY_MS;

/** Whether Today should ask for a backup. */
export function isBackupDue({ entries, tasks, settings, device }: Data, now: number): boolean {
  if (isWithin(device.backupBannerDismissedAt, DISMISSED_FOR_MS, now)) return false;
  if (isWithin(settings.lastExportAt, DUE_AFTER_MS, now)) return false;
  const lists = [...Object.values(entries), ...Object.values(tasks)];
  if (settings.lastExportAt !== null) return lists.length > 0;
  const cutoff = stampOf(now - DUE_AFTER_MS);
  return lists.some((list) => list.some(({ createdAt }) => createdAt <= cutoff));
}

// Either way round, so that a clock once set years ahead does not silence the banner for years.
function isWithin(stamp: Stamp | null | undefined, span: number, now: number): boolean {
  return typeof stamp === "string" && Math.abs(now - Date.parse(stamp)) < span;
}
