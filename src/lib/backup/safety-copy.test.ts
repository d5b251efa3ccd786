import { describe, expect, test } from "bun:test";

import { entryOf, sampleEntries } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import {
  backupWith,
  bytesOf,
  createFakeCopyFolder,
  servicesHolding,
} from "../../../tests/fakes/backups";
import { openDiary } from "../../../tests/fakes/diary";
import { createFakeClock } from "../../../tests/fakes/services";
import { allEntries } from "../records/months";
import { allTasks, dropTask } from "../records/task-pages";
import { ok } from "../result";
import { eraseEverything } from "./erase";
import { prepareExport } from "./export";
import { importBackup } from "./import";
import { createSafetyCopy } from "./safety-copy";
import { writeBackup } from "./write";

const TODAY = "2027-01-27";
const TOMORROW = "2027-01-28T12:00:00Z";
const entries = [
  entryOf("2026-12-29", { summary: "Snow" }),
  entryOf("2026-12-30", { summary: "Old year" }),
  entryOf(TODAY, { summary: "Morning line", mood: 4 }),
];
const tasks = [taskOf({}), taskOf({})];

async function phoneHolding(content) {
  const { storage } = await servicesHolding({
    entries,
    tasks,
    settings: { theme: "sepia" },
    ...content,
  });
  const clock = createFakeClock();
  const folder = createFakeCopyFolder();

  async function start() {
    const app = await openDiary([], { storage, clock });
    const copy = createSafetyCopy(app, folder);
    await copy.renew();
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

  return {
    storage,
    clock,
    folder,
    start,
    keyOf,
    verdict: async () => (await start()).copy.get().kind,
  };
}

/** A phone whose diary has had its first safety copy. */
async function phoneWithCopy(content = {}) {
  const phone = await phoneHolding(content);
  return { ...phone, app: await phone.start() };
}

function removeFirstTask({ store }) {
  return store.update((next) => ok(dropTask(next.tasks, tasks[0])));
}

test("the copy is written at most once a day, and only after a change", async () => {
  const { clock, folder, start } = await phoneWithCopy();
  clock.set(TOMORROW);
  const app = await start();
  expect(folder.writes).toBe(1);

  for (const summary of ["Changed", "Changed again"]) {
    await app.diary.save(TODAY, { summary });
    await app.copy.renew();
  }
  expect([folder.writes, folder.day()]).toEqual([2, "2027-01-28"]);

  clock.set("2027-01-29T12:00:00Z");
  expect((await start()).copy.get().kind).toBe("sound");
  expect(Buffer.from(folder.file.bytes).toString()).toContain("Changed again");
});

test("what the user removes is no loss, and is forgotten with the next copy", async () => {
  const drafts = { [TODAY]: { body: "Saved soon" }, "2027-01-20": { body: "Discarded soon" } };
  const { app, clock, start, verdict } = await phoneWithCopy({ drafts });
  await app.diary.remove("2026-12-30");
  await removeFirstTask(app);
  app.drafts.type(TODAY, { body: "Saved soon, and longer" });
  await app.drafts.flush();
  await app.writing.saveAll(TODAY);
  await app.diary.discard("2027-01-20");
  expect(await verdict()).toBe("sound");
  await importBackup(
    await start(),
    backupWith({ entries: [entryOf("2020-01-01", { mood: 1 })] }),
    "replace",
  );
  expect(await verdict()).toBe("sound");
  clock.set(TOMORROW);
  expect((await start()).data().removedIds).toEqual([]);
});

test("what is removed while a copy is being written is no loss either", async () => {
  const { app, clock, verdict } = await phoneWithCopy();
  clock.set(TOMORROW);
  await app.diary.save(TODAY, { summary: "Changed" });
  await app.copy.renew(() => app.diary.remove(TODAY));
  expect([app.data().removedIds, await verdict()]).toEqual([[entries[2].id], "sound"]);
});

test("a month whose read threw and whose key was then dropped comes back whole", async () => {
  const hundred = sampleEntries({ days: 100, kind: "lines" });
  const month = `entries/${hundred.at(-1).date.slice(0, 7)}`;
  const { storage, clock, folder, start, keyOf, verdict } = await phoneWithCopy({
    entries: hundred,
  });
  clock.set(TOMORROW);
  storage.failsToRead = (key) => key.includes(month);
  expect(await verdict()).toBe("unknown");
  storage.values.delete(keyOf(month));
  storage.heal();

  const app = await start();
  await app.diary.save("2027-01-28", { summary: "Where did it all go" });
  await app.copy.renew();
  expect([app.copy.get().kind, folder.writes]).toEqual(["offered", 1]);
  await app.copy.restore();
  expect(allEntries(app.data().entries).slice(0, -1)).toEqual(hundred);
  expect([await verdict(), folder.writes]).toEqual(["sound", 2]);
});

describe.each([
  ["is missing", (values, key) => values.delete(key)],
  ["is null", (values, key) => values.set(key, "null")],
  ["is an empty list", (values, key) => values.set(key, "[]")],
  ["is corrupt", (values, key) => values.set(key, "[{")],
  [
    "has gone with every key but the device's",
    (values) =>
      [...values.keys()]
        .filter((key) => !key.includes("device"))
        .forEach((key) => values.delete(key)),
  ],
])("a month that %s", (_, lose) => {
  test("is offered, also after a save to it, and again when it is lost a second time", async () => {
    const { storage, clock, folder, start, keyOf } = await phoneWithCopy();
    for (const day of [28, 29]) {
      lose(storage.values, keyOf("entries/2026-12"));
      clock.set(`2027-01-${day}T12:00:00Z`);
      const writes = folder.writes;
      await (await start()).diary.save("2026-12-31", { summary: "Later" });
      const app = await start();
      expect([app.copy.get().kind, folder.writes]).toEqual(["offered", writes]);
      await app.copy.restore();
      expect(app.data().entries["2026-12"]).toMatchObject([
        entries[0],
        entries[1],
        { summary: "Later" },
      ]);
      expect([app.copy.get().kind, (await prepareExport(app)).content]).toEqual(["sound", "whole"]);
    }
  });

  test("is offered from a copy that 0.1.0 wrote", async () => {
    const { storage, folder, keyOf, verdict } = await phoneHolding();
    folder.write("2027-01-26", await writeBackup(backupWith({ entries, tasks })));
    lose(storage.values, keyOf("entries/2026-12"));
    expect(await verdict()).toBe("offered");
  });
});

test("what was deleted under 0.1.0 is not offered from its copy, and its notes go", async () => {
  const { storage, folder, start } = await phoneHolding({
    entries: entries.slice(1),
    tasks: tasks.slice(1),
  });
  storage.values.set("diary:device@0", '{"safetyCopy":{"knownDamage":[]},"sharedDamage":[]}');
  folder.write(TODAY, await writeBackup(backupWith({ entries, tasks })));
  const app = await start();
  expect([app.copy.get().kind, app.data().device]).toEqual(["sound", {}]);
});

test("a restore brings back only what was lost", async () => {
  const {
    app: before,
    storage,
    start,
    keyOf,
  } = await phoneWithCopy({ drafts: { "2027-01-20": { body: "Half" } } });
  await before.diary.remove("2026-12-29");
  await before.diary.save(TODAY, { summary: "Rewritten" });
  await removeFirstTask(before);
  await before.store.update((next) => ok((next.settings.theme = "dark")));
  storage.values.set("diary:device@0", "{");
  expect((await start()).copy.get().kind).toBe("sound");

  for (const name of ["entries/2026-12", "drafts/2027-01-20"]) storage.values.delete(keyOf(name));
  const app = await start();
  expect(app.copy.get()).toEqual({ kind: "offered", day: TODAY, lost: 2 });
  await app.copy.restore();
  const { entries: months, drafts, tasks: pages, settings } = before.data();
  expect(app.data()).toMatchObject({ entries: months, drafts, tasks: pages, settings });
});

test.each([
  ["corrupt", ({ storage, keyOf }) => storage.values.set(keyOf("removedIds"), "{")],
  [
    "unreadable",
    ({ storage, keyOf }, key = keyOf("removedIds")) =>
      (storage.failsToRead = (read) => read === key),
  ],
])("a list of removals that is %s is worked out again", async (_, damage) => {
  const phone = await phoneWithCopy();
  await phone.app.diary.remove(TODAY);
  await removeFirstTask(phone.app);
  damage(phone);
  phone.clock.set(TOMORROW);
  const app = await phone.start();
  expect([app.copy.get().kind, phone.folder.writes, app.store.get().damage]).toEqual([
    "sound",
    2,
    {},
  ]);
});

test("after storage came up empty the offer outlasts new writing and restarts", async () => {
  const { storage, clock, folder, start } = await phoneWithCopy();
  storage.values.clear();
  clock.set(TOMORROW);
  await (await start()).diary.save("2027-01-28", { summary: "Where did it all go" });
  const app = await start();
  expect([app.copy.get().kind, folder.writes]).toEqual(["offered", 1]);

  expect(await app.copy.restore()).toEqual({ ok: true, value: [] });
  expect(allEntries(app.data().entries)).toMatchObject([...entries, { date: "2027-01-28" }]);
  expect(allTasks(app.data().tasks)).toEqual(tasks);
  expect(app.data().settings).toMatchObject({ theme: "sepia", lastExportAt: null });
});

describe("a lost day that was written again", () => {
  async function rewritten(fields, content = {}) {
    const phone = await phoneWithCopy(content);
    phone.storage.values.clear();
    phone.clock.set("2027-01-27T22:00:00Z");
    const app = await phone.start();
    app.drafts.type(TODAY, fields);
    await app.drafts.flush();
    await app.writing.saveAll(TODAY);
    return { ...phone, app };
  }

  test("keeps both texts, and says so", async () => {
    const { app, verdict } = await rewritten({ summary: "Evening line" });
    expect(await app.copy.restore()).toEqual({ ok: true, value: [TODAY] });
    expect([app.on(TODAY), app.earlier()]).toEqual([
      entries[2],
      [["restore", TODAY, "Evening line"]],
    ]);
    await app.diary.restore(app.newestVersion());
    expect(await verdict()).toBe("sound");
  });

  test("keeps a sticker that was placed since", async () => {
    const { app } = await rewritten({ stickerId: "rain" });
    expect(await app.copy.restore()).toEqual({ ok: true, value: [] });
    expect(app.on(TODAY)).toMatchObject({ summary: "Morning line", stickerId: "rain" });
  });

  test("keeps its lost draft too", async () => {
    const { app } = await rewritten(
      { body: "Evening page" },
      { entries: [], drafts: { [TODAY]: { body: "A long morning page" } } },
    );
    expect(await app.copy.restore()).toEqual({ ok: true, value: [TODAY] });
    expect([app.on(TODAY).body, app.earlier()]).toEqual([
      "Evening page",
      [["restore", TODAY, "A long morning page"]],
    ]);
  });

  test.each([
    ["writeFailed", (storage) => (storage.failsToWrite = (key) => key.includes("versions"))],
    [
      "storageFull",
      (storage) => (storage.capacity = [...storage.values.values()].join("").length + 5000),
    ],
  ])("stops the restore if the new writing cannot be kept: %s", async (error, fault) => {
    const body = "Evening page ".repeat(1000).trim();
    const { app, storage, start } = await rewritten({ body });
    fault(storage);
    expect(await app.copy.restore()).toEqual({ ok: false, error });
    const later = await start();
    expect([later.on(TODAY).body, later.copy.get().kind]).toEqual([body, "offered"]);
  });
});

test("an import that brings the lost records ends the offer", async () => {
  const { storage, start } = await phoneWithCopy();
  storage.values.clear();
  const app = await start();
  await importBackup(app, backupWith({ entries, tasks }), "merge");
  await app.copy.check();
  expect(app.copy.get().kind).toBe("sound");
});

test("a loss outlasts the import of an older backup, and an edit of what that brought", async () => {
  const { storage, clock, folder, start } = await phoneWithCopy();
  const old = { updatedAt: "2020-01-01T00:00:00.000Z" };
  const older = backupWith({
    entries: entries.map((entry) => ({ ...entry, ...old, summary: "Stale" })),
    tasks: tasks.map((task) => ({ ...task, ...old, title: "Stale" })),
  });
  storage.values.clear();
  clock.set(TOMORROW);
  const first = await start();
  await importBackup(first, older, "replace");
  await first.diary.save(TODAY, { summary: "Stale, then edited" });

  const app = await start();
  expect([app.copy.get().lost, folder.writes]).toEqual([5, 1]);
  await app.copy.restore();
  expect(allEntries(app.data().entries)).toMatchObject([
    entries[0],
    entries[1],
    { summary: "Stale, then edited" },
  ]);
  expect([allTasks(app.data().tasks), app.copy.get().kind]).toEqual([tasks, "sound"]);
  expect(app.earlier()).toContainEqual(["restore", TODAY, "Morning line"]);
});

test("a restore keeps no version of an entry that it only adds to", async () => {
  const { app } = await phoneWithCopy();
  await app.diary.remove("2026-12-29");
  await app.diary.save("2026-12-29", { summary: "Snow" });
  await app.diary.restore(app.newestVersion());
  expect(app.earlier()).toEqual([]);
});

test("declining removes the copy, and new writing gets a copy of its own", async () => {
  const { storage, folder, start, verdict } = await phoneWithCopy();
  storage.values.clear();
  const app = await start();
  await app.copy.decline();
  await app.diary.save(TODAY, { summary: "A fresh start" });
  await app.copy.renew();
  expect(Buffer.from(folder.file.bytes).toString()).not.toContain("Old year");
  expect(await verdict()).toBe("sound");
});

test("a copy that cannot be read or stored stays on offer", async () => {
  const { storage, folder, start } = await phoneWithCopy();
  storage.values.clear();
  const app = await start();
  storage.capacity = 100;
  expect(await app.copy.restore()).toEqual({ ok: false, error: "storageFull" });
  folder.file.bytes = bytesOf("{");
  expect(await app.copy.restore()).toEqual({ ok: false, error: "fileFailed" });
  expect(app.copy.get().kind).toBe("offered");
});

test("a copy whose read throws is left alone, and one that is no backup is made again", async () => {
  const { clock, folder, verdict } = await phoneWithCopy();
  const { read } = folder;
  clock.set(TOMORROW);
  folder.read = () => Promise.reject(new Error("I/O error"));
  expect([await verdict(), folder.writes]).toEqual(["unknown", 1]);
  folder.read = read;
  folder.file.bytes = bytesOf("{");
  expect([await verdict(), folder.writes]).toEqual(["sound", 2]);
});

test("deleting all data leaves nothing, even with a copy being written and a draft waiting", async () => {
  const { app, storage, clock, folder } = await phoneWithCopy();
  clock.set(TOMORROW);
  await app.diary.save(TODAY, { summary: "Changed" });
  app.writing.typeLine(TODAY, "Unsaved");
  await Promise.all([app.copy.renew(() => Bun.sleep(1)), app.erase(), app.copy.renew()]);
  await app.drafts.flush();
  expect([storage.values.size, folder.file]).toEqual([0, undefined]);
});

test("a kill while deleting all data leaves everything, or nothing and no offer", async () => {
  for (let writes = 0, isDone = false; !isDone; writes++) {
    const { app, storage, start } = await phoneWithCopy();
    storage.writesLeft = writes;
    isDone = (await app.erase()).ok;
    storage.heal();
    const later = await start();
    expect([allEntries(later.data().entries), later.copy.get().kind]).toEqual(
      writes === 0 ? [entries, "sound"] : [[], "none"],
    );
  }
});

test("if the copy cannot be removed, nothing is deleted", async () => {
  const { app, folder } = await phoneWithCopy();
  folder.remove = () => {
    throw new Error("I/O error");
  };
  expect((await app.erase()).ok).toBe(false);
  expect(allEntries(app.data().entries)).toEqual(entries);
});
