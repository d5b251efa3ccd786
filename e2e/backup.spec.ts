import { expect, type FileChooser, type Page } from "@playwright/test";

import { allEntries } from "@/lib/records/months";
import { allTasks } from "@/lib/records/task-pages";

import { entryOf, sampleEntries } from "../scripts/samples/entries";
import { taskOf } from "../scripts/samples/tasks";
import { backupWith } from "../tests/fakes/backups";
import { button, expectAccessible, openTab, seed, stored, test } from "./support";

const entries = [
  entryOf("2026-12-01", { summary: "Rainy but calm" }),
  entryOf("2027-01-02", { body: "Café 🌧️ 散歩", mood: 4 }),
];

async function pick(page: Page, file: Parameters<FileChooser["setFiles"]>[0]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Import JSON").click();
  await (await chooser).setFiles(file);
}

function fileOf(json: object) {
  return { name: "backup", mimeType: "text/plain", buffer: Buffer.from(JSON.stringify(json)) };
}

function rawStorage(page: Page) {
  return page.evaluate(() => ({ ...localStorage }));
}

test("acceptance 9: a downloaded backup brings everything back after deleting all data", async ({
  page,
}) => {
  const tasks = [
    taskOf({ title: "Post the parcel" }),
    taskOf({
      title: "Renew the passport",
      dueDate: "2027-01-27",
      time: "18:00",
      reminderOffsetMin: 0,
    }),
    taskOf({ title: "Water the fern", done: true }),
  ];
  await seed(page, { entries, tasks });
  await page.goto("/");
  await expect(page.getByText("Back up your diary")).toBeVisible();
  await expectAccessible(page);
  await openTab(page, "Settings");
  const downloading = page.waitForEvent("download");
  await button(page, "Export JSON").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("diary-backup-2027-01-27.json");
  await expect(page.getByText("Last export: 27 January 2027")).toBeVisible();
  const before = await stored(page);

  for (const name of ["Delete all data", "Delete", "Delete everything"]) {
    await button(page, name).click();
  }
  await expect(page.getByText("All data deleted")).toBeVisible();
  expect(await rawStorage(page)).toEqual({});

  await openTab(page, "Diary");
  await pick(page, await download.path());
  await expect(page.getByText(/holds 2 entries and 3 tasks/)).toBeVisible();
  await expectAccessible(page);
  for (const name of ["Replace", "Replace", "Replace everything"]) await button(page, name).click();
  await expect(page.getByText("Rainy but calm")).toBeVisible();
  await expect.poll(() => stored(page)).toEqual(before);
  expect(allEntries(before.entries)).toEqual(entries);
  expect(allTasks(before.tasks).map((task) => task.reminderAt !== null)).toEqual([
    false,
    true,
    false,
  ]);
});

test("acceptance 10: a file without schemaVersion is refused and nothing changes", async ({
  page,
}) => {
  await seed(page, { entries });
  await page.goto("/settings");
  const before = await rawStorage(page);
  await pick(page, fileOf({ ...backupWith(), schemaVersion: undefined }));
  await expect(page.getByText("This file isn't a valid backup")).toBeVisible();
  await expect(page.getByText("schemaVersion is missing")).toBeVisible();
  await expectAccessible(page);
  expect(await rawStorage(page)).toEqual(before);
});

test("a diary larger than the browser's storage is refused with that cause", async ({ page }) => {
  await seed(page, { entries });
  await page.goto("/settings");
  const before = await rawStorage(page);
  await pick(page, fileOf(backupWith({ entries: sampleEntries({ days: 3000, kind: "full" }) })));
  await button(page, "Merge").click();
  await expect(page.getByText(/does not fit in the storage/)).toBeVisible();
  expect(await rawStorage(page)).toEqual(before);
});
