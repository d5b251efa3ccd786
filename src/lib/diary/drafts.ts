import { createCell } from "../cell";
import { stampOf, todayOn, type Day } from "../dates";
import { createQueue } from "../queue";
import { draftWhere, layerDrafts, unsavedFields, withDraft, type Draft } from "../records/draft";
import { changedFields, hasFields, textsOf, type Fields } from "../records/fields";
import { entryOn } from "../records/months";
import { textsOfDay } from "../records/version";
import { losesWords } from "../records/words";
import { ok } from "../result";
import { dayIn, type Data } from "../store/data";
import type { Recipe, Services } from "../store/store";

const STORE_WITHIN_MS = 500;

type Typing = {
  /** What has been typed since the stored drafts were written. */
  pending: Readonly<Record<Day, Draft>>;
  /** The last attempt to store it failed, so it lives in memory only. */
  atRisk: boolean;
};

export type Drafts = ReturnType<typeof createDrafts>;

/** One draft a day. It shows as it is typed, and reaches storage within half a second. */
export function createDrafts({ store, clock }: Pick<Services, "store" | "clock">) {
  const typing = createCell<Typing>({ pending: {}, atRisk: false });
  const enqueue = createQueue();
  // For a stored draft that is still being typed, the draft that its writer came back to.
  let origins = new WeakMap<Draft, Draft | undefined>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function draftIn(data: Data, date: Day): Draft | undefined {
    return layerDrafts(data.drafts[date], typing.get().pending[date]);
  }

  function on(date: Day): Draft | undefined {
    return draftIn(store.get().data, date);
  }

  /** The day as its writer sees it. */
  function shown(date: Day): Fields {
    return withDraft(entryOn(store.get().data.entries, date), on(date));
  }

  function unsaved(date: Day): Partial<Fields> {
    return unsavedFields(entryOn(store.get().data.entries, date), on(date));
  }

  /** Every draft, with the typing that storage has not taken. */
  function all(): Record<Day, Draft> {
    const drafts = { ...store.get().data.drafts };
    for (const [date, typed] of Object.entries(typing.get().pending)) {
      drafts[date] = on(date) ?? typed;
    }
    return drafts;
  }

  /** The days with unsaved writing. */
  function dates(): Day[] {
    return Object.keys(all()).filter((date) => hasFields(unsaved(date)));
  }

  function type(date: Day, typed: Partial<Fields>): void {
    const fields = changedFields(shown(date), typed);
    if (!hasFields(fields)) return;
    const { pending } = typing.get();
    // Once for a run of keys, since reading the zone is a native call.
    const typedOn = pending[date]?.typedOn ?? todayOn(clock);
    const edit = { fields, typedOn, updatedAt: stampOf(clock.now()) };
    setPending({ ...pending, [date]: layerDrafts(pending[date], edit) ?? edit });
    timer ??= setTimeout(flush, STORE_WITHIN_MS);
  }

  /** A store update that sees all that has been typed on a day as stored, and stores it. */
  function update<Value, Cause>(date: Day, recipe: Recipe<Value, Cause>, isTyping = false) {
    return enqueue(async () => {
      let seen: { stored?: Draft; typed?: Draft } = {};
      const result = await store.update<Value, Cause>((next, saved, intent) => {
        const [stored, draft] = [saved.drafts[date], draftIn(saved, date)];
        // Typing that was refused is tried again twice a second, and must not ask each time.
        if (isTyping) Object.assign(intent, { cause: "typing", mayAsk: !typing.get().atRisk });
        seen = { stored, typed: typing.get().pending[date] };
        if (!draft || draft === stored) return recipe(next, saved, intent);

        const origin = originOf(stored);
        if (origin) intent.setAside.push({ date, draft: origin });
        intent.retyped.set(date, draft);
        next.drafts[date] = draft;
        return recipe(next, { ...saved, drafts: { ...saved.drafts, [date]: draft } }, intent);
      });

      const { [date]: typed, ...others } = typing.get().pending;
      const stored = store.get().data.drafts[date];
      if (result.ok) {
        if (stored)
          origins.set(stored, isTyping ? stillWhole(originOf(seen.stored), date) : stored);
        // What was typed during the write is still to be stored.
        const later = draftWhere(typed, (name) => typed?.fields[name] !== seen.typed?.fields[name]);
        setPending(later ? { ...others, [date]: later } : others);
      } else if (seen.stored && !stored) {
        // On full storage the draft gave up its room, and could not be put back.
        setPending({ ...others, [date]: layerDrafts(seen.stored, typed) ?? seen.stored }, true);
      } else if (isTyping) {
        setPending(typing.get().pending, true);
      }
      return result;
    });
  }

  function originOf(stored: Draft | undefined): Draft | undefined {
    return stored && origins.has(stored) ? origins.get(stored) : stored;
  }

  /** Nothing once it has been typed over: it is an earlier version now, or its writer let it go. */
  function stillWhole(origin: Draft | undefined, date: Day): Draft | undefined {
    const day = dayIn(store.get().data, date);
    return origin && !losesWords(textsOf(origin.fields), textsOfDay(day)) ? origin : undefined;
  }

  function setPending(pending: Typing["pending"], atRisk = typing.get().atRisk): void {
    typing.set({ pending, atRisk: atRisk && Object.keys(pending).length > 0 });
  }

  /** Stores what is waiting, and resolves when all that was typed has been tried. */
  async function flush(): Promise<void> {
    stopTimer();
    const results = await Promise.all(
      Object.keys(typing.get().pending).map((date) => update(date, () => ok(undefined), true)),
    );
    if (results.every((result) => result.ok)) setPending(typing.get().pending, false);
  }

  /** The writer has turned away. Typing over these drafts later keeps an earlier version. */
  async function leave(): Promise<void> {
    await flush();
    origins = new WeakMap();
  }

  /** Forgets what was typed: for when the store is about to open, or everything is erased. */
  function forget(): void {
    stopTimer();
    typing.set({ pending: {}, atRisk: false });
  }

  function stopTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  /** Hears of every keystroke and every write. */
  function subscribe(listener: () => void): () => void {
    const stops = [typing.subscribe(listener), store.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  }

  return {
    get: typing.get,
    subscribe,
    on,
    shown,
    unsaved,
    all,
    dates,
    type,
    update,
    flush,
    leave,
    forget,
  };
}
