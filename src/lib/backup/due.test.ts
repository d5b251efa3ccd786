import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { servicesHolding } from "../../../tests/fakes/backups";
import { isBackupDue } from "./due";

const entries = [entryOf("2027-01-01", { summary: "Made at 20:00" })];

async function isDue(at: string, content, backupBannerDismissedAt?: string) {
  const { data } = (await servicesHolding(content)).store.get();
  return isBackupDue({ ...data, device: { backupBannerDismissedAt } }, Date.parse(at));
}

test("without an export, the 30 days count from the oldest entry or task", async () => {
  expect(await isDue("2027-01-31T19:59Z", { entries })).toBe(false);
  expect(await isDue("2027-01-31T20:00Z", { entries })).toBe(true);
  const tasks = [taskOf({ createdAt: "2026-12-01T00:00:00.000Z" })];
  expect(await isDue("2027-01-02T00:00Z", { entries, tasks })).toBe(true);
});

test("after an export they count from it", async () => {
  const settings = { lastExportAt: "2027-03-01T00:00:00.000Z" };
  expect(await isDue("2027-03-30T23:59Z", { entries, settings })).toBe(false);
  expect(await isDue("2027-03-31T00:00Z", { entries, settings })).toBe(true);
});

test("an empty app never asks", async () => {
  const settings = { lastExportAt: "2020-01-01T00:00:00.000Z" };
  expect(await isDue("2027-03-31T00:00Z", { settings })).toBe(false);
});

test("dismissing lasts seven days", async () => {
  expect(await isDue("2027-03-07T23:59Z", { entries }, "2027-03-01T00:00:00.000Z")).toBe(false);
  expect(await isDue("2027-03-08T00:00Z", { entries }, "2027-03-01T00:00:00.000Z")).toBe(true);
});

test("an export under a clock that was years ahead does not silence the banner", async () => {
  const settings = { lastExportAt: "2037-01-01T00:00:00.000Z" };
  expect(await isDue("2027-03-01T00:00Z", { entries, settings })).toBe(true);
});
