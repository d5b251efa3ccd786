import { todayOn, type Stamp } from "../dates";
import { fail, ok, type Result } from "../result";
import { incompleteNames } from "../store/damage";
import type { Services } from "../store/store";
import type { Deliver, OutgoingFile } from "./files";
import { backupOf } from "./format";
import type { OnProgress } from "./progress";
import { isEmpty } from "./records";
import { catchUp, type BackupServices } from "./update-whole";
import { writeWithinLimit } from "./write";

const EXPORTED = ["entries", "drafts", "tasks", "calendarPrefs", "settings"] as const;

export type Export = {
  exportedAt: Stamp;
  files: OutgoingFile[];
  /** Only a `whole` export is a backup. */
  content: "whole" | "incomplete" | "empty";
  /** The damaged documents, of which the files lack some or all. */
  missing: string[];
};

/** `hasLoss`: the safety copy holds records that storage has lost. */
export async function prepareExport(
  services: BackupServices,
  { onProgress, hasLoss = false }: { onProgress?: OnProgress; hasLoss?: boolean } = {},
): Promise<Export> {
  const { store, clock, drafts } = services;
  await catchUp(services);
  const missing = incompleteNames(store.get(), EXPORTED);
  const backup = backupOf({ ...store.get().data, drafts: drafts.all() }, clock.now());
  const isIncomplete = hasLoss || missing.length > 0;
  const stem = `diary-backup-${todayOn(clock)}${isIncomplete ? "-incomplete" : ""}`;
  const parts = await writeWithinLimit(backup, onProgress);
  const files = parts.map((bytes, index) => ({
    name: parts.length === 1 ? `${stem}.json` : `${stem}-part-${index + 1}-of-${parts.length}.json`,
    mimeType: "application/json",
    bytes,
  }));
  const content = isIncomplete ? "incomplete" : isEmpty(backup) ? "empty" : "whole";
  return { exportedAt: backup.exportedAt, files, content, missing };
}

/** `lastExportAt` moves only once `deliver` has said that a whole export is saved. */
export async function deliverExport(
  { store }: Services,
  { exportedAt, files, content }: Export,
  deliver: Deliver,
): Promise<Result<undefined, "cancelled" | "failed">> {
  const isSaved = await deliver(files).catch(() => undefined);
  if (!isSaved) return fail(isSaved === false ? "cancelled" : "failed");
  if (content !== "whole") return ok(undefined);
  // The export stands even if full storage cannot note its date.
  await store.update((next) => {
    next.settings.lastExportAt = exportedAt;
    return ok(undefined);
  });
  return ok(undefined);
}
