import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { DAY_MS, stampOf } from "@/lib/dates";
import { allEntries, entryOn } from "@/lib/records/months";

import { createFakeClock } from "../fakes/services";
import { createDevice } from "./device";
import { createLedger, wordsIn } from "./ledger";
import { steps } from "./steps";

const SEQUENCES = Number(process.env.SEQUENCES ?? 300);
const PADDING = "\u0001".repeat(95_000);

test(`each word that was saved or left as a draft is kept (${SEQUENCES} sequences)`, async () => {
  const tally = { acknowledged: 0, refused: 0, kills: 0, imports: 0, expiries: 0, rescues: 0 };
  await fc.assert(
    fc.asyncProperty(steps, (sequence) => live(sequence, tally)),
    { seed: Number(process.env.SEED ?? 1), numRuns: SEQUENCES },
  );
  if (process.env.SEQUENCES) console.log(tally);
  // The sequences must really reach the faults.
  expect(Math.min(...Object.values(tally))).toBeGreaterThan(SEQUENCES / 100);
}, 3_600_000);

/**
 * After every step, each owed word must be in an entry, a draft or an earlier version. Words that
 * storage itself lost are owed by the safety copy, if it holds them, until they are restored.
 */
async function live(sequence, tally) {
  const clock = createFakeClock();
  const [phone, other] = [await createDevice(clock), await createDevice(clock)];
  const { storage } = phone;
  const [owed, owedByCopy] = [createLedger(), createLedger()];
  let before = (await phone.stored()).data;
  let lastWord = 0;

  function edited(text, edit) {
    const word = `w${++lastWord}`;
    const texts = { clear: "", replace: word, long: `${word} ${PADDING}` };
    return texts[edit] ?? `${wordsIn(text).slice(-20).join(" ")} ${word}`.trim();
  }

  function type(device, { date, field, edit }) {
    device.type(date, { [field]: edited(device.shown(date)[field], edit) });
  }

  /** Once a write is acknowledged, the app owes `promised`. */
  async function acknowledged(action, promised?) {
    const asked = phone.noRoom().asked;
    const result = await action();
    if (!result) return false;
    tally[result.ok ? "acknowledged" : "refused"]++;
    const isWaived = phone.noRoom().asked > asked && phone.noRoom().mayGoOn;
    if (isWaived) await waive();
    else if (result.ok) owed.owe(promised);
    return result.ok;
  }

  async function waive() {
    owed.release(owed.missingFrom((await phone.stored()).data));
  }

  async function save(date, action, fields) {
    const isSaved = await acknowledged(action, fields);
    const { data } = await phone.stored();
    if (isSaved)
      expect(wordsIn(entryOn(data.entries, date))).toEqual(expect.arrayContaining(wordsIn(fields)));
    // On full storage a draft hands its room to its entry, and a kill can fall between the two.
    else if (isFull() && isKilled()) owed.release(before.drafts[date]);
  }

  /** Killed or not, the entries are all as they were or all as intended. */
  async function allOrNothing(action, promised) {
    const isDone = await acknowledged(action, promised);
    if (!isDone) expect((await phone.stored()).data.entries).toEqual(before.entries);
    return isDone;
  }

  async function restart() {
    storage.writesLeft = Infinity;
    const { mayGoOn } = phone.noRoom();
    await phone.start();
    phone.noRoom().mayGoOn = mayGoOn;
    owed.owe((await phone.stored()).data.drafts);
  }

  async function passDays(days) {
    for (let day = 0; day < days; day++) {
      clock.instant += DAY_MS;
      await phone.tick();
    }
    const old = Object.values(before.versions).filter(
      ({ at }) => at <= stampOf(clock.now() - 30 * DAY_MS),
    );
    if (old.length > 0) tally.expiries++;
    owed.release(old);
  }

  const isFull = () => storage.capacity < Infinity;
  const isKilled = () => storage.writesLeft < 0;
  const copyText = () => new TextDecoder().decode(phone.folder.file?.bytes);

  const actions = {
    write(step) {
      type(phone, step);
      return actions.saveAll(step);
    },
    async type(step) {
      type(phone, step);
      if (step.isStored) await phone.flush();
    },
    typeLine({ edit }) {
      const date = phone.writingDay();
      phone.typeLine(date, edited(phone.shown(date).summary, edit));
    },
    saveLine() {
      const date = phone.writingDay();
      return save(date, () => phone.saveLine(date), phone.shown(date).summary);
    },
    saveAll: ({ date }) => save(date, () => phone.saveAll(date), phone.shown(date)),
    async leave() {
      await phone.leave();
      owed.owe((await phone.stored()).data.drafts);
    },
    sticker: ({ date, sticker }) => save(date, () => phone.sticker(date, sticker), ""),
    remove: ({ date }) => acknowledged(() => phone.remove(date), phone.shown(date)),
    discard: ({ date }) => acknowledged(() => phone.discard(date), phone.shown(date)),
    undo: () => acknowledged(phone.undo),
    move: ({ date, to }) => acknowledged(() => phone.move(date, to), phone.shown(date)),
    restore: ({ index }) =>
      phone.version(index) && acknowledged(() => phone.restore(phone.version(index))),
    async erase({ index }) {
      const version = phone.version(index);
      if (version && (await acknowledged(() => phone.erase(version)))) owed.release(version);
    },

    async writeElsewhere(step) {
      type(other, step);
      await (step.isSaved ? other.saveAll(step.date) : other.leave());
    },
    stickerElsewhere: ({ date, sticker }) => other.sticker(date, sticker),
    moveElsewhere: ({ date, to }) => other.move(date, to),
    async send() {
      const [file, ledger] = [await phone.export(), createLedger()];
      ledger.owe([other.state().data, new TextDecoder().decode(file)]);
      await other.import(file, "merge");
      expect(ledger.missingFrom(other.state().data)).toEqual([]);
    },
    async receive({ mode }) {
      const file = await other.export();
      const words = new TextDecoder().decode(file);
      if (await allOrNothing(() => phone.import(file, mode), words)) tally.imports++;
    },
    undoImport: () => allOrNothing(phone.undoImport, ""),

    midnight: () => passDays(1),
    month: () => passDays(32),
    clock: ({ instant, zone }) => clock.set(stampOf(instant), zone),

    renewCopy: phone.renewCopy,
    async lose({ keyPart, left, isAfterCopy }) {
      if (isAfterCopy) await phone.renewCopy();
      for (const key of [...storage.values.keys()].filter((key) => key.includes(keyPart))) {
        if (left && key.includes("entries")) storage.values.set(key, left);
        else storage.values.delete(key);
      }
      const lost = owed.missingFrom((await phone.stored()).data);
      const copied = phone.folder.file ? JSON.parse(copyText()).entries : [];
      for (const entry of allEntries(before.entries)) {
        const held = wordsIn(copied.find(({ id }) => id === entry.id));
        owedByCopy.owe(wordsIn(entry).filter((word) => held.includes(word) && lost.includes(word)));
      }
      owed.release(lost);
      await restart();
    },
    async answerOffer({ isWanted }) {
      if (!phone.isOffering()) return;
      const lost = owedByCopy.missingFrom();
      if (isWanted ? await allOrNothing(phone.restoreCopy, lost) : await phone.declineCopy()) {
        if (isWanted && lost.length > 0) tally.rescues++;
        owedByCopy.clear();
      }
    },
    async eraseAll({ isMeant }) {
      if (!isMeant) return;
      await phone.eraseAll();
      owedByCopy.clear();
      const { data } = await phone.stored();
      if (wordsIn(data).length === 0) owed.clear();
      else expect(data.entries).toEqual(before.entries);
    },

    failReads: ({ keyPart }) => (storage.failsToRead = (key) => key.includes(keyPart)),
    failWrites: ({ keyPart }) => (storage.failsToWrite = (key) => key.includes(keyPart)),
    fillDisk({ room, mayGoOn }) {
      storage.capacity = Buffer.byteLength([...storage.values.values()].join("")) + room;
      phone.noRoom().mayGoOn = mayGoOn;
    },
    killSoon: ({ writes }) => (storage.writesLeft = writes),
    heal: storage.heal,
    restart,
  };

  for (const step of [...sequence, { kind: "heal" }, { kind: "restart" }]) {
    const [noRoom, asked] = [phone.noRoom(), phone.noRoom().asked];
    await actions[step.kind](step);
    // Storing what was typed asks too, and any step can begin with that.
    if (noRoom.asked > asked && noRoom.mayGoOn) await waive();
    if (isKilled()) {
      tally.kills++;
      await restart();
    }

    const { data } = await phone.stored();
    const entries = allEntries(data.entries);
    // On full storage the oldest versions give way, also one that this very step made.
    const versions = [before.versions, ...phone.takeHeldVersions()];
    if (isFull()) owed.release(versions);
    owed.owe([entries, data.versions]);
    expect(owed.missingFrom(data)).toEqual([]);
    owedByCopy.release(data);
    expect(owedByCopy.missingFrom(copyText())).toEqual([]);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
    before = data;
  }
  if (owedByCopy.missingFrom().length > 0) expect(phone.isOffering()).toBe(true);
}
