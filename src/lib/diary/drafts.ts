import { createCell } from "../cell";
import { monthOf, type Day } from "../dates";
import { unsavedFields, withForm, type Draft } from "../records/draft";
import { entryOn } from "../records/months";
import { ok } from "../result";
import { documentName } from "../store/documents";
import type { Store } from "../store/store";

const KEEP_WITHIN_MS = 500;

type Typed = {
  drafts: Readonly<Record<Day, Draft | undefined>>;
  /** The last attempt to store a draft failed, so it lives in memory only. */
  atRisk: boolean;
};

export type Drafts = ReturnType<typeof createDrafts>;

/** Drafts show as they are typed and reach storage within half a second, even in mid-flow. */
export function createDrafts(store: Store) {
  const typed = createCell<Typed>({ drafts: {}, atRisk: false });
  const waiting = new Set<Day>();
  // Dates that this module has loaded or stored. Any other stored draft was unreadable until now.
  const seen = new Set<Day>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function on(date: Day): Draft | undefined {
    return typed.get().drafts[date];
  }

  function change(date: Day, next: (draft: Draft | undefined) => Draft | undefined): void {
    const draft = next(on(date));
    if (draft === on(date)) return;
    typed.set({ ...typed.get(), drafts: { ...typed.get().drafts, [date]: draft } });
    waiting.add(date);
    timer ??= setTimeout(flush, KEEP_WITHIN_MS);
  }

  /** Stores what is waiting, and resolves when all that was typed has been tried. */
  async function flush(): Promise<void> {
    stopTimer();
    const dates = [...waiting];
    waiting.clear();
    // A stored draft that cannot be read must not hold up the others.
    const groups = [dates.filter((date) => !isHidden(date)), dates.filter(isHidden)];
    const isKept = (await Promise.all(groups.map(keep))).every(Boolean);
    if (dates.length > 0 && typed.get().atRisk === isKept) {
      typed.set({ ...typed.get(), atRisk: !isKept });
    }
  }

  async function keep(dates: readonly Day[]): Promise<boolean> {
    const result = await store.update((next) => {
      for (const date of dates) {
        if (!isHidden(date)) seen.add(date);
        const draft = on(date);
        if (draft) next.drafts[date] = draft;
        else delete next.drafts[date];
      }
      return ok(undefined);
    });
    if (!result.ok) for (const date of dates) waiting.add(date);
    return result.ok;
  }

  function isHidden(date: Day): boolean {
    return store.get().damage[documentName("drafts", date)] === "unreadable";
  }

  /** Forgets what was typed: for when the store is about to open, or everything is erased. */
  function forget(): void {
    stopTimer();
    waiting.clear();
    seen.clear();
    typed.set({ drafts: {}, atRisk: false });
  }

  function adopt(): void {
    const { drafts, entries } = store.get().data;
    for (const [date, stored] of Object.entries(drafts)) {
      if (seen.has(date)) continue;
      seen.add(date);
      const own = on(date);
      const draft = withForm(
        { ...stored, ...own, line: own?.line ?? stored.line },
        { ...stored.form, ...own?.form },
      );
      typed.set({ ...typed.get(), drafts: { ...typed.get().drafts, [date]: draft } });
      // A kill between a save and the clearing of its draft leaves one that changes nothing.
      const isSpent = Object.keys(unsavedFields(entryOn(entries, date), draft)).length === 0;
      if (isSpent && !store.get().damage[documentName("entries", monthOf(date))]) {
        change(date, () => undefined);
      }
    }
  }

  function stopTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  store.subscribe(adopt);

  return { get: typed.get, subscribe: typed.subscribe, on, change, flush, forget };
}
