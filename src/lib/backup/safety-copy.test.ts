import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { bytesOf, servicesHolding } from "../../../tests/fakes/backups";
import { createFakeClock, openServices } from "../../../tests/fakes/services";
import { allEntries, entryOn } from "../records/months";
import { eraseEverything } from "./erase";
import { createSafetyCopy } from "./safety-copy";

const TODAY = "2027-01-27";
const TOMORROW = "2027-01-28T12:00:00Z";
const entries = [
  entryOf("2026-12-30", { summary: "Old year" }),
  entryOf(TODAY, { summary: "Morning line", mood: 4 }),
];

/** A phone whose diary has had its first safety copy. */
async function phoneWithCopy() {
  const { storage } = await servicesHolding({
    entries,
    tasks: [taskOf({})],
    settings: { theme: "sepia" },
  });
  const clock = createFakeClock();
  const place = {
    file: undefined as { day: string; bytes: Uint8Array } | undefined,
    writes: 0,
    day: () => place.file?.day,
    read: async () => place.file.bytes,
    write(day, bytes) {
      place.file = { day, bytes };
      place.writes++;
    },
    remove: () => void (place.file = undefined),
  };

  async function start() {
    const app = await openServices({ storage, clock });
    const copy = createSafetyCopy(app, app.drafts, place);
    await copy.check();
    await copy.keep();
    return {
      ...app,
      copy,
      data: () => app.store.get().data,
      erase: () => eraseEverything(app.store, app.drafts, copy, { clearCache() {} }),
    };
  }

  function keyOf(name: string) {
    return [...storage.values.keys()].find((key) => key.startsWith(`diary:${name}@`));
  }

  return { storage, clock, place, start, keyOf, app: await start() };
}

test("the copy is written at most once a day, and only after a change", async () => {
  const { app, clock, place, start } = await phoneWithCopy();
  clock.set(TOMORROW);
  await start();
  expect(place.writes).toBe(1);

  for (const summary of ["Changed", "Changed again"]) {
    await app.diary.save(TODAY, { summary });
    await app.copy.keep();
  }
  expect([place.writes, place.day()]).toEqual([2, "2027-01-28"]);

  clock.set("2027-01-29T12:00:00Z");
  expect((await start()).copy.offer.get()).toBeUndefined();
  expect(Buffer.from(place.file.bytes).toString()).toContain("Changed again");
});

test("the copy is not replaced while a month cannot be read", async () => {
  const { storage, clock, place, start } = await phoneWithCopy();
  clock.set(TOMORROW);
  storage.failsToRead = (key) => key.includes("2026-12");
  await start();
  expect(place.writes).toBe(1);
});

test("a month that iOS drops after a failed read is offered back, not copied over", async () => {
  const { storage, clock, place, start, keyOf } = await phoneWithCopy();
  clock.set(TOMORROW);
  storage.failsToRead = (key) => key.includes("2026-12");
  await start();
  storage.values.delete(keyOf("entries/2026-12"));
  storage.heal();

  const app = await start();
  expect([app.copy.offer.get(), place.writes]).toEqual([TODAY, 1]);
  await app.copy.restore();
  expect(allEntries(app.data().entries)).toEqual(entries);
  expect((await start()).copy.offer.get()).toBeUndefined();
});

test("after storage came up empty the offer outlasts new writing and restarts", async () => {
  const { app: before, storage, clock, place, start } = await phoneWithCopy();
  storage.values.clear();
  clock.set(TOMORROW);
  await (await start()).diary.save("2027-01-28", { summary: "Where did it all go" });
  const app = await start();
  expect([app.copy.offer.get(), place.writes]).toEqual([TODAY, 1]);

  expect(await app.copy.restore()).toEqual({ ok: true, value: [] });
  expect(allEntries(app.data().entries)).toMatchObject([...entries, { date: "2027-01-28" }]);
  expect(app.data().tasks).toEqual(before.data().tasks);
  expect(app.data().settings).toMatchObject({ theme: "sepia", lastExportAt: null });
  expect(app.copy.offer.get()).toBeUndefined();
  expect([(await start()).copy.offer.get(), place.writes]).toEqual([undefined, 2]);
});

test("a day written again after the loss keeps both texts", async () => {
  const { storage, clock, start } = await phoneWithCopy();
  storage.values.clear();
  clock.set("2027-01-27T22:00:00Z");
  const emptied = await start();
  await emptied.diary.save(TODAY, { summary: "Evening line" });
  expect(await emptied.copy.restore()).toEqual({ ok: true, value: [TODAY] });

  const app = await start();
  expect(entryOn(app.data().entries, TODAY)).toEqual(entries[1]);
  await app.writing.saveForm(TODAY);
  expect(entryOn(app.data().entries, TODAY)).toMatchObject({
    summary: "Evening line",
    body: "Morning line",
    mood: 4,
  });
});

test("a damaged month brings the offer, also once it has been saved over", async () => {
  const { storage, clock, place, start, keyOf } = await phoneWithCopy();
  storage.values.set(keyOf("entries/2026-12"), "[{");
  clock.set(TOMORROW);
  await (await start()).diary.save("2026-12-31", { summary: "Later" });
  const app = await start();
  expect([app.copy.offer.get(), place.writes]).toEqual([TODAY, 1]);

  await app.copy.restore();
  expect(app.data().entries["2026-12"]).toMatchObject([entries[0], { summary: "Later" }]);
  expect((await start()).copy.offer.get()).toBeUndefined();
});

test("declining removes the copy, and new writing gets a copy of its own", async () => {
  const { storage, place, start } = await phoneWithCopy();
  storage.values.clear();
  const app = await start();
  await app.copy.decline();
  await app.diary.save(TODAY, { summary: "A fresh start" });
  await app.copy.keep();
  expect(Buffer.from(place.file.bytes).toString()).not.toContain("Old year");
  expect((await start()).copy.offer.get()).toBeUndefined();
});

test("a copy that cannot be read or stored stays on offer", async () => {
  const { storage, place, start } = await phoneWithCopy();
  storage.values.clear();
  const app = await start();
  storage.capacity = 100;
  expect(await app.copy.restore()).toEqual({ ok: false, error: "storageFull" });
  place.file.bytes = bytesOf("{");
  expect(await app.copy.restore()).toEqual({ ok: false, error: "fileFailed" });
  expect(app.copy.offer.get()).toBe(TODAY);
});

test("deleting all data leaves nothing, even with a copy being written and a draft waiting", async () => {
  const { app, storage, clock, place } = await phoneWithCopy();
  clock.set(TOMORROW);
  await app.diary.save(TODAY, { summary: "Changed" });
  app.writing.typeLine(TODAY, "Unsaved");
  await Promise.all([app.copy.keep(() => Bun.sleep(1)), app.erase(), app.copy.keep()]);
  await app.drafts.flush();
  expect([storage.values.size, place.file]).toEqual([0, undefined]);
});

test("a kill while deleting all data leaves no copy to bring it back", async () => {
  const keys = (await phoneWithCopy()).storage.values.size;
  for (let writes = 0; writes < keys; writes++) {
    const { app, storage, place } = await phoneWithCopy();
    storage.writesLeft = writes;
    expect([(await app.erase()).ok, place.file]).toEqual([false, undefined]);
  }
});

test("if the copy cannot be removed, nothing is deleted", async () => {
  const { app, place } = await phoneWithCopy();
  place.remove = () => {
    throw new Error("I/O error");
  };
  expect((await app.erase()).ok).toBe(false);
  expect(allEntries(app.data().entries)).toEqual(entries);
});
