import { todayOn, type Stamp } from "../dates";
import { fail, ok, type Result } from "../result";
import { splitName } from "../store/documents";
import type { Services, State } from "../store/store";
import type { Deliver, OutgoingFile } from "./files";
import { backupOf } from "./format";
import type { Pace } from "./pace";
import { writeWithinLimit } from "./write";

const EXPORTED = ["entries", "tasks", "calendarPrefs", "settings"];

export type Export = {
  exportedAt: Stamp;
  files: OutgoingFile[];
  /** Documents that did not load whole, so the files lack some or all of them. */
  missing: string[];
};

export async function prepareExport({ store, clock }: Services, pace?: Pace): Promise<Export> {
  await store.reread();
  const { data, damage, rescued } = store.get();
  const unshared = rescued.filter((name) => !data.device.sharedDamage?.includes(name));
  const missing = [...new Set([...Object.keys(damage), ...unshared])].filter((name) =>
    EXPORTED.includes(splitName(name).section),
  );
  const backup = backupOf(data, clock.now());
  const stem = `diary-backup-${todayOn(clock)}${missing.length > 0 ? "-incomplete" : ""}`;
  const parts = await writeWithinLimit(backup, pace);
  const files = parts.map((bytes, index) => ({
    name: parts.length === 1 ? `${stem}.json` : `${stem}-part-${index + 1}-of-${parts.length}.json`,
    mimeType: "application/json",
    bytes,
  }));
  return { exportedAt: backup.exportedAt, files, missing };
}

/** `lastExportAt` moves only once the files have been handed over. */
export async function deliverExport(
  { store }: Services,
  { exportedAt, files }: Export,
  deliver: Deliver,
): Promise<Result<undefined, "cancelled" | "failed">> {
  const isDelivered = await deliver(files).catch(() => undefined);
  if (!isDelivered) return fail(isDelivered === false ? "cancelled" : "failed");
  // The export stands even if full storage cannot note its date.
  await store.update((next) => {
    next.settings.lastExportAt = exportedAt;
    return ok(undefined);
  });
  return ok(undefined);
}

/** The documents whose damaged text is kept, in place or copied aside. */
export function damagedNames({ damage, rescued }: Pick<State, "damage" | "rescued">): string[] {
  const corrupt = Object.keys(damage).filter((name) => damage[name] === "corrupt");
  return [...new Set([...rescued, ...corrupt])];
}

/** Rejects if storage cannot be read or the file cannot be handed over. */
export async function deliverDamagedText(services: Services, deliver: Deliver): Promise<void> {
  const { store } = services;
  if (!(await deliver([await damagedTextFile(services)]))) return;
  await store.update((next) => {
    next.device.sharedDamage = damagedNames(store.get());
    return ok(undefined);
  });
}

async function damagedTextFile({ store, clock }: Services): Promise<OutgoingFile> {
  const sections = (await store.damagedText()).map(({ name, text }) => `# ${name}\n\n${text}\n`);
  return {
    name: `diary-damaged-text-${todayOn(clock)}.txt`,
    mimeType: "text/plain",
    bytes: new TextEncoder().encode(sections.join("\n")),
  };
}
