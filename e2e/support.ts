import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { memoryStorage, openStore, storedValues, type Content } from "../scripts/samples/stored";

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

/** Puts content in the browser's storage. Call it before `page.goto`. */
export async function seed(page: Page, content: Content) {
  await page.goto("/metadata.json");
  await page.evaluate(
    (values) => void Object.assign(localStorage, values),
    await storedValues(content),
  );
}

/** What a reload would find. */
export async function stored(page: Page) {
  const values = new Map(await page.evaluate(() => Object.entries(localStorage)));
  return (await openStore(memoryStorage(values))).get().data;
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
}
