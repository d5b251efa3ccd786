import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { tab } from "../scripts/preview";
import { memoryStorage, openStore } from "../scripts/samples/stored";

export { button, field, seed } from "../scripts/preview";

/** Every journey starts at noon on this day, and fails on an uncaught error or a request outward. */
export const TODAY = "2027-01-27";

export const test = base.extend({
  page: async ({ page, baseURL }, run) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(String(error)));
    page.on("request", (request) => {
      const isOwn = [`${baseURL}/`, "data:", "blob:"].some((own) => request.url().startsWith(own));
      if (!isOwn || request.method() !== "GET") faults.push(`Request to ${request.url()}`);
    });
    await page.clock.install({ time: `${TODAY}T12:00:00Z` });
    await run(page);
    expect(faults).toEqual([]);
  },
});

/** What a reload would find. */
export async function stored(page: Page) {
  const values = new Map(await page.evaluate(() => Object.entries(localStorage)));
  return (await openStore(memoryStorage(values))).get().data;
}

/** Fills the browser's storage with other keys, all but `room` characters. */
export function fillStorage(page: Page, room: number) {
  return page.evaluate((spare) => {
    localStorage.setItem("spare", "x".repeat(spare));
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, "x".repeat(size));
      } catch {}
    }
    localStorage.removeItem("spare");
  }, room);
}

export function openTab(page: Page, name: string) {
  return tab(page, name).click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
}
