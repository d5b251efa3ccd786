import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";

import { openServices } from "../../../tests/fakes/services";
import { createFakeStorage } from "../../../tests/fakes/storage";
import { backupOf } from "./format";
import { importBackup } from "./import";
import { readBackup } from "./read";

// People hold data in these forms. Add fixtures for a new format; never change these.
const BACKUP = readFileSync("tests/fixtures/backup-v1.json");
const STORAGE = JSON.parse(readFileSync("tests/fixtures/storage-v1.json", "utf8"));
const { entries, tasks, calendarPrefs, settings, exportedAt } = JSON.parse(BACKUP.toString());

test("storage written by the first release opens whole", async () => {
  const { store } = await openServices({ storage: createFakeStorage(STORAGE) });
  const { status, damage, data } = store.get();
  expect([status, damage]).toEqual(["ready", {}]);
  expect(backupOf(data, 0)).toMatchObject({ entries, tasks, calendarPrefs, settings });
  expect(data.drafts).toMatchObject({
    "2027-01-26": { fields: { summary: "Not saved yet", body: "Half a thought" } },
  });
});

test("a backup written by the first release imports whole", async () => {
  const app = await openServices();
  await importBackup(app, (await readBackup(BACKUP)).value, "replace");
  expect(backupOf(app.store.get().data, 0)).toMatchObject({
    entries,
    tasks,
    calendarPrefs,
    settings: { ...settings, lastExportAt: exportedAt },
  });
});

test("a backup with drafts imports whole", async () => {
  const file = readFileSync("tests/fixtures/backup-v1-drafts.json");
  const [{ date, ...draft }] = JSON.parse(file.toString()).drafts;
  const app = await openServices();
  await importBackup(app, (await readBackup(file)).value, "merge");
  expect(app.store.get().data.drafts).toEqual({ [date]: draft });
});

test("what the first release's web build exported imports whole, and adds nothing to what it stored", async () => {
  const file = readFileSync("tests/fixtures/backup-v1-browser.json");
  const { entries, tasks } = JSON.parse(file.toString());
  const stored = JSON.parse(readFileSync("tests/fixtures/storage-v1-browser.json", "utf8"));
  const backup = (await readBackup(file)).value;

  const empty = await openServices();
  await importBackup(empty, backup, "replace");
  const unscheduled = tasks.map(({ reminderAt: _, ...task }) => task);
  expect(backupOf(empty.store.get().data, 0)).toMatchObject({ entries, tasks: unscheduled });

  const upgraded = await openServices({ storage: createFakeStorage(stored) });
  const { data } = upgraded.store.get();
  await importBackup(upgraded, backup, "merge");
  expect(upgraded.store.get().data).toEqual(data);
});
