import { stampOf } from "../dates";
import { ok, type Result } from "../result";
import type { Data } from "../store/data";
import type { WriteError } from "../store/store";
import { heal } from "./damaged-text";
import type { Backup } from "./format";
import { leftOut, planImport, type Mode } from "./plan";
import { putRecords } from "./records";
import { isSame } from "./replace";
import { undoOf, type Preferences } from "./undo";
import { updateWhole, type BackupServices } from "./update-whole";

/**
 * Merges or replaces in one write, so a kill or a full disk leaves all the old data or all the new.
 * `setId` names it for `undoImport`. There is none if nothing changed, or if storage had no room.
 */
export async function importBackup(
  services: BackupServices,
  backup: Backup,
  mode: Mode,
): Promise<Result<{ setId?: string }, WriteError>> {
  const { store, clock, newId } = services;
  const written = await updateWhole(services, (next, saved, intent) => {
    const plan = planImport(saved, backup, mode, newId);
    const preferences = mode === "merge" ? saved : preferencesOf(backup, clock.now());
    putRecords(next, saved, plan.result);
    for (const name of ["settings", "calendarPrefs"] as const) {
      if (!isSame(saved[name], preferences[name]))
        Object.assign(next, { [name]: preferences[name] });
    }
    intent.cause = mode;
    intent.setAside = leftOut(plan.file, plan.result).map((lost) => ({
      ...lost,
      isFromFile: true,
    }));
    intent.undo = undoOf(saved, plan, preferences);
    return { saved, undo: intent.undo };
  });
  if (!written.ok) return written;

  const { saved, undo } = written.value;
  await heal(store, mode === "merge" ? saved : undefined);
  return ok({ setId: undo && setIdOf(store.get().data, undo) });
}

// The diary is now what the file holds, so the file is its last export.
function preferencesOf({ settings, calendarPrefs, exportedAt }: Backup, now: number): Preferences {
  const lastExportAt = stampOf(Math.min(Date.parse(exportedAt), now));
  return { settings: { ...settings, lastExportAt }, calendarPrefs };
}

function setIdOf({ versions }: Data, undo: object): string | undefined {
  return Object.keys(versions).find((id) => versions[id]?.undo === undo);
}
