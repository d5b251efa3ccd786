import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { backupOf } from "@/lib/backup/format";
import { importBackup } from "@/lib/backup/import";
import { stampOf, todayOn } from "@/lib/dates";
import { allEntries } from "@/lib/records/months";

import { entryOf } from "../../scripts/samples/entries";
import { createFakeClock, openServices } from "../fakes/services";
import { createFakeStorage } from "../fakes/storage";
import { LONG_BODY, steps } from "./steps";

const SEQUENCES = Number(process.env.SEQUENCES ?? 200);
const EMPTY = { summary: "", body: "", mood: null, stickerId: null };

test(`after each restart, every acknowledged save is there (${SEQUENCES} sequences)`, async () => {
  const tally = { acknowledged: 0, refused: 0, kills: 0, splitMonths: 0 };
  await fc.assert(
    fc.asyncProperty(steps, (sequence) => live(sequence, tally)),
    { seed: Number(process.env.SEED ?? 1), numRuns: SEQUENCES },
  );
  if (process.env.SEQUENCES) console.log(tally);
  // The sequences must really reach the faults.
  expect(Math.min(...Object.values(tally))).toBeGreaterThan(SEQUENCES / 20);
}, 3_600_000);

/** Runs the steps on the app and on a plain map of what the diarist has been told is saved. */
async function live(sequence, tally) {
  const storage = createFakeStorage();
  const clock = createFakeClock();
  const days = new Map();
  const drafts = new Map();
  let app = await openServices({ storage, clock });
  let undo;
  let thoughts = 0;

  function isAcknowledged(result) {
    tally[result.ok ? "acknowledged" : "refused"]++;
    return result.ok;
  }

  // What cannot be seen cannot be deleted, cleared or moved.
  function isHidden(date) {
    return app.store.get().damage[`entries/${date.slice(0, 7)}`] === "unreadable";
  }

  async function save(date, changes, write = () => app.diary.save(date, changes)) {
    if (isHidden(date) && Object.values(changes).every((value) => !value)) return undefined;
    const result = await write();
    if (result.error === "future")
      expect(date > todayOn(clock) && (!days.has(date) || isHidden(date))).toBe(true);
    if (!isAcknowledged(result)) return undefined;
    const { updatedAt: _, ...before } = days.get(date) ?? EMPTY;
    const fields = { ...before, ...changes };
    if (Object.values(fields).every((value) => !value)) days.delete(date);
    else days.set(date, { ...fields, updatedAt: result.value.after.updatedAt });
    return result.value;
  }

  async function restart() {
    app.drafts.forget();
    await app.store.reread();
    storage.writesLeft = Infinity;
    await check();
    app = await openServices({ storage, clock });
    undo = undefined;
  }

  async function check() {
    const healthy = await openServices({
      storage: createFakeStorage(Object.fromEntries(storage.values)),
    });
    const { data, damage } = healthy.store.get();
    const entries = allEntries(data.entries);
    expect(damage).toEqual({});
    expect(entries).toMatchObject(
      [...days.keys()].sort().map((date) => ({ date, ...days.get(date) })),
    );
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
    for (const [date, texts] of drafts) expect(texts).toContain(data.drafts[date]?.form.reflection);
    if ([...storage.values.keys()].some((key) => /@\d+\.\d/.test(key))) tally.splitMonths++;
  }

  const actions = {
    save: ({ date, changes }) =>
      save(date, changes.body === "long" ? { ...changes, body: LONG_BODY } : changes),
    async sticker({ date, sticker }) {
      const stickerId = days.get(date)?.stickerId ?? null;
      const change = await save(date, { stickerId: sticker });
      if (change) undo = () => save(date, { stickerId }, () => app.diary.undoSticker(date, change));
      if (change && !change.after) undo = undefined;
    },
    async remove({ date }) {
      const before = days.get(date);
      const change = await save(date, EMPTY, () => app.diary.remove(date));
      if (!change?.before) return;
      undo = async () => {
        const since = days.get(date);
        const result = await app.diary.restore(change.before);
        if (!isAcknowledged(result)) return;
        const { summary, body, mood, stickerId, updatedAt } = result.value.after;
        days.set(date, since ? { summary, body, mood, stickerId, updatedAt } : before);
        for (const text of [before.summary, before.body, since?.summary, since?.body]) {
          expect(`${summary} ${body}`.includes(text ?? "")).toBe(true);
        }
      };
    },
    async undo() {
      await undo?.();
      undo = undefined;
    },
    async move({ date, to }) {
      if (date === to || !days.has(date) || isHidden(date)) return;
      const result = await app.diary.save(date, {}, { to });
      if (!isAcknowledged(result)) return;
      expect(days.has(to)).toBe(false);
      days.set(to, { ...days.get(date), updatedAt: result.value.after.updatedAt });
      days.delete(date);
      undo = undefined;
    },
    async draft({ date }) {
      const reflection = `Thought ${++thoughts}`;
      const form = app.writing.openForm(date);
      form.onType({ ...form.values, reflection });
      await app.drafts.flush();
      const isStored = app.store.get().status === "ready" && !app.drafts.get().atRisk;
      // A draft marked as at risk may or may not reach storage later.
      drafts.set(
        date,
        isStored ? [reflection] : [...(drafts.get(date) ?? [undefined]), reflection],
      );
    },
    async import({ mode, records }) {
      const entries = records.map(({ date, body, instant }) => ({
        ...entryOf(date, { summary: "Imported", body: body === "long" ? LONG_BODY : body }),
        updatedAt: stampOf(instant),
      }));
      const backup = { ...backupOf(app.store.get().data, clock.now()), entries };
      if (!isAcknowledged(await importBackup(app, backup, mode))) return;
      if (mode === "replace") days.clear();
      for (const { date, summary, body, updatedAt } of entries) {
        if (!(days.get(date)?.updatedAt >= updatedAt))
          days.set(date, { ...EMPTY, summary, body, updatedAt });
      }
      undo = undefined;
    },
    clock: ({ instant, zone }) => clock.set(stampOf(instant), zone),
    failReads: ({ keyPart }) => (storage.failsToRead = (key) => key.includes(keyPart)),
    failWrites: ({ keyPart }) => (storage.failsToWrite = (key) => key.includes(keyPart)),
    fillDisk({ room }) {
      storage.capacity = [...storage.values.values()].reduce(
        (sum, text) => sum + Buffer.byteLength(text),
        room,
      );
    },
    killSoon: ({ writes }) => (storage.writesLeft = writes),
    heal: () => storage.heal(),
    restart,
  };

  for (const step of sequence) {
    await actions[step.kind](step);
    if (storage.writesLeft >= 0) continue;
    tally.kills++;
    await restart();
  }
  await restart();
}
