import { todayOn } from "../dates";
import { ok } from "../result";
import { countOf, withDamagedText } from "../store/damage";
import type { Data } from "../store/data";
import { changesBetween } from "../store/documents";
import type { Services, Store } from "../store/store";
import type { Deliver } from "./files";

/**
 * Once it is shared, text that saves have replaced no longer makes an export incomplete. Rejects if
 * storage cannot be read or the file cannot be handed over.
 */
export async function deliverDamagedText(
  { store, clock }: Services,
  deliver: Deliver,
): Promise<void> {
  const sections = (await store.damagedText()).map(({ name, text }) => `# ${name}\n\n${text}\n`);
  const file = {
    name: `diary-damaged-text-${todayOn(clock)}.txt`,
    mimeType: "text/plain",
    bytes: new TextEncoder().encode(sections.join("\n")),
  };
  if (await deliver([file])) await settle(store, store.get().rescued);
}

/**
 * A backup has made good the damage in the documents that differ from `before`, or else in all.
 * Their text stays, since it may be newer than the backup.
 */
export async function heal(store: Store, before?: Data): Promise<void> {
  const { data, damage, rescued } = store.get();
  const changed = before && changesBetween(before, data);
  const names = withDamagedText(damage, rescued).filter((name) => changed?.has(name) ?? true);
  if (names.length > 0 && (await store.setDamageAside(names)).ok) await settle(store, names);
}

export async function eraseDamagedText({ store }: Services) {
  // First, so that no count is left over to cover later damage.
  const forgotten = await store.update((next) => {
    delete next.device.settledRescues;
    return ok(undefined);
  });
  return forgotten.ok ? store.eraseDamagedText() : forgotten;
}

function settle(store: Store, names: readonly string[]) {
  return store.update((next, saved) => {
    const counts = names.map((name) => [name, countOf(store.get().rescued, name)]);
    next.device.settledRescues = { ...saved.device.settledRescues, ...Object.fromEntries(counts) };
    return ok(undefined);
  });
}
