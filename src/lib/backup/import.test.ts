import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf, sampleEntries } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { anyContent, backupWith, EXPORTED_AT, servicesHolding } from "../../../tests/fakes/backups";
import { openServices } from "../../../tests/fakes/services";
import { allEntries } from "../records/months";
import { prepareExport } from "./export";
import { importBackup } from "./import";
import { costOf, planImport } from "./plan";
import { readBackup } from "./read";
import { recordsOf } from "./records";

const SEEDED = { seed: 1, numRuns: 60 };
const own = entryOf("2027-01-02", { summary: "Mine" });

async function afterRestart({ storage }) {
  storage.heal();
  return (await openServices({ storage })).store.get().data;
}

test("export then Replace returns the same data, whatever was there", () =>
  fc.assert(
    fc.asyncProperty(anyContent, anyContent, async (content, other) => {
      const [source, target] = [await servicesHolding(content), await servicesHolding(other)];
      const [file] = (await prepareExport(source)).files;
      await importBackup(target, (await readBackup(file.bytes)).value, "replace");
      const [before, after] = [source.store.get().data, await afterRestart(target)];
      expect(after).toMatchObject({
        calendarPrefs: before.calendarPrefs,
        settings: { ...before.settings, lastExportAt: "2027-01-27T12:00:00.000Z" },
      });
      const [sent, received] = [recordsOf(before), recordsOf(after)];
      expect({ ...received, tasks: new Set(received.tasks) }).toEqual({
        ...sent,
        tasks: new Set(sent.tasks),
      });
    }),
    SEEDED,
  ));

test("a kill at any write of an import leaves all the old data or all the new", () =>
  fc.assert(
    fc.asyncProperty(
      anyContent,
      anyContent,
      fc.constantFrom("merge", "replace"),
      async (local, file, mode) => {
        async function importKilledAfter(writes: number) {
          const app = await servicesHolding(local);
          app.storage.writesLeft = writes;
          await importBackup(app, backupWith(file), mode);
          return { made: app.storage.writes.length, data: comparable(await afterRestart(app)) };
        }
        const old = comparable((await servicesHolding(local)).store.get().data);
        const whole = await importKilledAfter(Infinity);
        for (let writes = 0; writes < whole.made; writes++) {
          expect([old, whole.data]).toContainEqual((await importKilledAfter(writes)).data);
        }
      },
    ),
    { ...SEEDED, numRuns: 15 },
  ));

// A version set has a new id in every run.
function comparable(data) {
  return { ...data, versions: Object.values(data.versions) };
}

test("the preview names the days whose words each choice sets aside, on both sides", async () => {
  const [same, older, onlyHere] = ["03", "04", "05"].map((day) =>
    entryOf(`2027-01-${day}`, { summary: "Here" }),
  );
  const app = await servicesHolding({ entries: [own, same, older, onlyHere], tasks: [taskOf({})] });
  const file = backupWith({
    entries: [
      { ...own, summary: "Stale", updatedAt: "2020-01-01T00:00:00.000Z" },
      same,
      { ...older, summary: "Fresh", updatedAt: "2027-01-20T00:00:00.000Z" },
    ],
  });
  const cost = (mode) => costOf(planImport(app.store.get().data, file, mode, app.newId));
  expect(cost("merge")).toEqual({
    localDays: [older.date],
    fileDays: [own.date],
    overwrittenTasks: 0,
    removedTasks: 0,
  });
  expect(cost("replace")).toEqual({
    localDays: [onlyHere.date, older.date, own.date],
    fileDays: [],
    overwrittenTasks: 0,
    removedTasks: 1,
  });
});

test("of two entries with one id in a file, the second gets a new id", async () => {
  const app = await openServices();
  await importBackup(
    app,
    backupWith({ entries: [own, { ...own, date: "2027-01-03" }] }),
    "replace",
  );
  const ids = allEntries(app.store.get().data.entries).map(({ id }) => id);
  expect(ids).toEqual([own.id, expect.stringMatching(/^id-/)]);
});

test("Replace sets unsaved drafts aside, and dates the last export by the file but never ahead", async () => {
  const app = await servicesHolding({ settings: { lastExportAt: "2027-01-26T00:00:00.000Z" } });
  app.writing.typeLine("2027-01-27", "Not saved yet");
  await importBackup(app, backupWith({ entries: [own] }), "replace");
  const { drafts, versions, settings } = await afterRestart(app);
  expect([drafts, settings.lastExportAt]).toEqual([{}, EXPORTED_AT]);
  expect(Object.values(versions)).toMatchObject([
    { cause: "replace", versions: [{ draft: { fields: { summary: "Not saved yet" } } }] },
  ]);

  await importBackup(app, { ...backupWith(), exportedAt: "2037-01-01T00:00:00.000Z" }, "replace");
  expect(app.store.get().data.settings.lastExportAt).toBe("2027-01-27T12:00:00.000Z");
});

test("nothing is imported while a month cannot be read, and it is tried again first", async () => {
  const { storage } = await servicesHolding({ entries: [own] });
  storage.failsToRead = (key) => key.includes("2027-01");
  const app = await openServices({ storage });
  const file = backupWith({ entries: [entryOf("2020-05-01", { summary: "Theirs" })] });
  expect(await importBackup(app, file, "replace")).toEqual({ ok: false, error: "unreadable" });
  expect(storage.writes).toEqual([]);

  storage.heal();
  await importBackup(app, file, "replace");
  expect(allEntries((await afterRestart(app)).entries)).toEqual(file.entries);
});

test("a diary that does not fit is refused with that cause, and storage is as it was", async () => {
  const app = await servicesHolding({ entries: [own] });
  const before = new Map(app.storage.values);
  app.storage.capacity = 20_000;
  const file = backupWith({ entries: sampleEntries({ days: 200, kind: "lines" }) });
  expect(await importBackup(app, file, "replace")).toEqual({ ok: false, error: "storageFull" });
  expect(app.storage.values).toEqual(before);
});

test("nearly full storage can take its own export again", async () => {
  const tasks = Array.from({ length: 60 }, () => taskOf({ notificationId: "scheduled" }));
  const app = await servicesHolding({
    entries: sampleEntries({ days: 200, kind: "lines" }),
    tasks,
  });
  app.storage.capacity = Buffer.byteLength([...app.storage.values.values()].join("")) + 1000;
  const [file] = (await prepareExport(app)).files;
  expect((await importBackup(app, (await readBackup(file.bytes)).value, "replace")).ok).toBe(true);
});

test("ten years survive a restart on storage that cannot read back a value over 2 MB", async () => {
  const entries = sampleEntries({ days: 3413, kind: "lines" }).map((entry) => ({
    ...entry,
    kind: "full" as const,
    body: "Up betimes. ".repeat(170),
  }));
  const app = await openServices();
  await importBackup(app, backupWith({ entries }), "replace");
  expect(allEntries((await afterRestart(app)).entries)).toEqual(entries);
});

test("with no room for what Replace displaces, it asks, and then works without an undo", async () => {
  const app = await servicesHolding({ entries: sampleEntries({ days: 200, kind: "lines" }) });
  app.storage.capacity = Buffer.byteLength([...app.storage.values.values()].join("")) + 1000;
  const file = backupWith({ entries: [own] });
  expect(await importBackup(app, file, "replace")).toEqual({ ok: false, error: "storageFull" });
  app.noRoom.mayGoOn = true;
  expect(await importBackup(app, file, "replace")).toEqual({ ok: true, value: {} });
  expect([app.noRoom.asked, allEntries((await afterRestart(app)).entries)]).toEqual([2, [own]]);
});

test("earlier versions and notes that cannot be read do not hold up an import", async () => {
  const { storage } = await servicesHolding({ entries: [own] });
  storage.values.set("diary:versions/x@0", "{}").set("diary:removedIds@0", "[]");
  storage.failsToRead = (key) => /versions\/x|removedIds/.test(key);
  const app = await openServices({ storage });
  expect((await importBackup(app, backupWith(), "replace")).ok).toBe(true);
  expect(app.store.get().data.entries).toEqual({});
});
