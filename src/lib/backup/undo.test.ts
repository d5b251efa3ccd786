import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { anyContent, backupWith, servicesHolding } from "../../../tests/fakes/backups";
import { openDiary } from "../../../tests/fakes/diary";
import { openServices } from "../../../tests/fakes/services";
import { DAY_MS } from "../dates";
import { listImports } from "../diary/versions";
import { putTask } from "../records/task-pages";
import { ok } from "../result";
import { importBackup } from "./import";
import { recordsOf } from "./records";
import { keepImport, undoImport } from "./undo";

const [FIRST, SECOND, TODAY] = ["2027-01-01", "2027-01-02", "2027-01-27"];
const own = [entryOf(FIRST, { summary: "My first" }), entryOf(SECOND, { summary: "My second" })];
const wrongFile = backupWith({
  entries: [entryOf(FIRST, { summary: "Theirs" }), entryOf("2020-05-01", { summary: "Long ago" })],
  tasks: [taskOf({ id: "theirs", title: "Their task" })],
  settings: { theme: "dark", font: "mono" },
});

function contentOf({ store }) {
  const { data } = store.get();
  const { entries, drafts, tasks } = recordsOf(data);
  return {
    entries,
    drafts,
    tasks: new Set(tasks),
    settings: data.settings,
    prefs: data.calendarPrefs,
  };
}

function storedText({ storage }) {
  return [...storage.values.values()].join();
}

async function replaced() {
  const app = await openDiary(own);
  await app.store.update((next) => ok(putTask(next.tasks, taskOf({ title: "My task" }))));
  return { app, ...(await importBackup(app, wrongFile, "replace")).value };
}

test("any import can be undone as a whole, after a restart", () =>
  fc.assert(
    fc.asyncProperty(
      anyContent,
      anyContent,
      fc.constantFrom("merge", "replace"),
      async (local, file, mode) => {
        const first = await servicesHolding(local);
        const before = contentOf(first);
        const { setId } = (await importBackup(first, backupWith(file), mode)).value;
        const app = await openServices({ storage: first.storage });
        if (setId) expect(await undoImport(app, setId)).toEqual({ ok: true, value: [] });
        expect(contentOf(app)).toEqual(before);
        expect(listImports(app.store.get().data.versions)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: Number(process.env.RUNS ?? 150) },
  ));

test("what was written, typed or chosen since the import stays", async () => {
  const { app, setId } = await replaced();
  await app.diary.save(FIRST, { body: "Added since" });
  await app.diary.save(TODAY, { summary: "A new day" });
  app.drafts.type(SECOND, { body: "Typed since" });
  await app.store.update((next, saved) => {
    next.settings.font = "serif";
    return ok(
      putTask(next.tasks, {
        ...recordsOf(saved).tasks[0],
        done: true,
        updatedAt: "2027-01-28T00:00:00.000Z",
      }),
    );
  });

  expect(await undoImport(app, setId)).toEqual({ ok: true, value: [FIRST] });
  expect(contentOf(app)).toMatchObject({
    entries: [{ body: "Added since" }, own[1], { summary: "A new day" }],
    drafts: { [SECOND]: { fields: { body: "Typed since" } } },
    settings: { theme: "system", font: "serif", lastExportAt: null },
  });
  expect([...contentOf(app).tasks].map(({ title }) => title).sort()).toEqual([
    "My task",
    "Their task",
  ]);
  expect(app.earlier()).toEqual([
    ["restore", "2020-05-01", "Long ago"],
    ["replace", FIRST, "My first"],
  ]);
});

test("a draft comes back even if the file had saved its very words, but not over a later save", async () => {
  const app = await openDiary();
  app.drafts.type(FIRST, { summary: "Theirs" });
  app.drafts.type(SECOND, { summary: "An old draft" });
  const { setId } = (await importBackup(app, wrongFile, "replace")).value;
  await app.diary.save(SECOND, { summary: "Saved later" });
  await undoImport(app, setId);
  expect([app.on(FIRST), app.drafts.dates()]).toEqual([undefined, [FIRST]]);
  expect(app.earlier().flat()).toContain("An old draft");
});

test("an entry that the import moved, and that was edited since, does not share its id", async () => {
  const app = await openDiary(own);
  const moved = { ...own[0], date: TODAY, updatedAt: "2027-01-20T00:00:00.000Z" };
  const { setId } = (await importBackup(app, backupWith({ entries: [moved] }), "merge")).value;
  await app.diary.save(TODAY, { mood: 3 });
  await undoImport(app, setId);
  expect(app.on(FIRST).id).not.toBe(app.on(TODAY).id);
});

test("a kill at any write of an undo leaves it undone or still to do", async () => {
  for (let writes = 0, isDone = false; !isDone; writes++) {
    const { app, setId } = await replaced();
    app.storage.writesLeft = writes;
    await undoImport(app, setId);
    isDone = app.storage.writesLeft >= 0;
    app.storage.heal();
    const later = await app.restart();
    const isUndone = listImports(later.store.get().data.versions).length === 0;
    expect(contentOf(later).entries).toEqual(isUndone ? own : wrongFile.entries.toReversed());
  }
});

test("each text is stored once, and goes when its version is erased or the import is kept", async () => {
  const { app, setId } = await replaced();
  for (const text of ["My first", "Theirs", "My task", "Their task"]) {
    expect(storedText(app).split(text)).toHaveLength(2);
  }
  await app.versions.erase(app.newestVersion());
  await app.versions.erase(app.newestVersion());
  expect(storedText(app)).not.toMatch(/My first|My second/);
  expect(storedText(app)).toContain("My task");
  await keepImport(app, setId);
  expect([storedText(app).includes("My task"), app.store.get().data.versions]).toEqual([false, {}]);
});

test("an import that set nothing aside can be undone for thirty days, seen or not", async () => {
  const app = await openDiary();
  await importBackup(app, wrongFile, "merge");
  const counts = [];
  for (let day = 0; day <= 30; day++) {
    await app.versions.expire();
    counts.push(listImports(app.store.get().data.versions).length);
    app.clock.instant += DAY_MS;
  }
  expect(counts.slice(-2)).toEqual([1, 0]);
});
