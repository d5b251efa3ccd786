import type { Drafts } from "../diary/drafts";
import { fail, ok, type Result } from "../result";
import { hasUnreadableRecords } from "../store/damage";
import type { Data } from "../store/data";
import type { Intent } from "../store/keep-versions";
import type { Services, WriteError } from "../store/store";

export type BackupServices = Services & { drafts: Drafts };

/** Stores what is being typed, and tries again to read what could not be read. */
export async function catchUp({ store, drafts }: BackupServices): Promise<void> {
  await store.reread();
  await drafts.leave();
}

/** An update that must know the whole diary: what cannot be read could not be compared or removed. */
export async function updateWhole<Value>(
  services: BackupServices,
  change: (next: Data, saved: Data, intent: Intent) => Value,
): Promise<Result<Value, WriteError>> {
  const { store } = services;
  await catchUp(services);
  return store.update<Value, WriteError>((next, saved, intent) =>
    hasUnreadableRecords(store.get().damage) ? fail("unreadable") : ok(change(next, saved, intent)),
  );
}
