import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf, sampleEntries } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { anyContent, backupWith, EXPORTED_AT, servicesHolding } from "../../../tests/fakes/backups";
import { openServices } from "../../../tests/fakes/services";
import { allEntries, entryOn } from "../records/months";
import { allTasks } from "../records/task-pages";
import { deliverExport, prepareExport } from "./export";
import { importBackup, previewImport } from "./import";
import { readBackup } from "./read";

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
      const prepared = await prepareExport(source);
      await deliverExport(source, prepared, async () => true);
      await importBackup(target, (await readBackup(prepared.files[0].bytes)).value, "replace");
      const [before, after] = [source.store.get().data, await afterRestart(target)];
      expect({ ...after, tasks: new Set(allTasks(after.tasks)) }).toEqual({
        ...before,
        tasks: new Set(allTasks(before.tasks)),
      });
    }),
    SEEDED,
  ));

test("a merge keeps the newer of each record and the local one on a tie; a second changes nothing", () =>
  fc.assert(
    fc.asyncProperty(anyContent, anyContent, async (local, file) => {
      const app = await servicesHolding(local);
      await importBackup(app, backupWith(file), "merge");
      const data = await afterRestart(app);
      const [entries, tasks] = [allEntries(data.entries), allTasks(data.tasks)];

      function winners(list, key) {
        const newestLast = [...file[list], ...local[list]].sort(
          (one, other) => Date.parse(one.updatedAt) - Date.parse(other.updatedAt),
        );
        return new Map(newestLast.map((record) => [record[key], record]));
      }
      expect(new Map(tasks.map((task) => [task.id, task]))).toEqual(winners("tasks", "id"));
      expect(entries).toHaveLength(winners("entries", "date").size);
      for (const winner of winners("entries", "date").values()) {
        const id = local.entries.includes(winner) ? winner.id : expect.any(String);
        expect(entryOn(data.entries, winner.date)).toEqual({ ...winner, id });
      }
      expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
      expect(data).toMatchObject({ settings: local.settings, calendarPrefs: local.calendarPrefs });

      await importBackup(app, backupWith(file), "merge");
      expect(app.storage.writes).toEqual([]);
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
          await importBackup({ ...app, newId: counter() }, backupWith(file), mode);
          return { made: app.storage.writes.length, data: await afterRestart(app) };
        }
        const old = (await servicesHolding(local)).store.get().data;
        const whole = await importKilledAfter(Infinity);
        for (let writes = 0; writes < whole.made; writes++) {
          expect([old, whole.data]).toContainEqual((await importKilledAfter(writes)).data);
        }
      },
    ),
    { ...SEEDED, numRuns: 15 },
  ));

function counter() {
  let last = 0;
  return () => `new-${++last}`;
}

test("the preview counts what each choice overwrites and removes", async () => {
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
  expect(previewImport(app.store.get().data, file, "merge")).toMatchObject({
    entries: { overwritten: 1, removed: 0 },
    tasks: { overwritten: 0, removed: 0 },
  });
  expect(previewImport(app.store.get().data, file, "replace")).toMatchObject({
    entries: { overwritten: 2, removed: 1 },
    tasks: { overwritten: 0, removed: 1 },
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

test("Replace keeps unsaved drafts, and dates the last export by the file but never ahead", async () => {
  const app = await servicesHolding({ settings: { lastExportAt: "2027-01-26T00:00:00.000Z" } });
  app.writing.typeLine("2027-01-27", "Not saved yet");
  await app.drafts.flush();
  await importBackup(app, backupWith({ entries: [own] }), "replace");
  expect(await afterRestart(app)).toMatchObject({
    drafts: { "2027-01-27": { line: "Not saved yet" } },
    settings: { lastExportAt: EXPORTED_AT },
  });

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

test("a draft typed before an import does not replace the imported words when it is saved", async () => {
  const app = await openServices();
  const form = app.writing.openForm("2027-01-27");
  form.onType({ ...form.values, body: "Draft body" });
  await importBackup(
    app,
    backupWith({ entries: [entryOf("2027-01-27", { body: "Old body" })] }),
    "merge",
  );
  const restarted = await openServices({ storage: app.storage });
  const { value } = await restarted.writing.saveForm("2027-01-27");
  expect(value.after.body).toBe("Draft body\n\nOld body");
});
