import { createServer } from "node:http";

import { chromium, type Browser, type Page } from "@playwright/test";
import sirv from "sirv";

import { LAUNCH_OPTIONS } from "./browser";
import { storedValues, type Content } from "./samples/stored";

export const ORIGIN = `http://localhost:${process.env.E2E_PORT ?? 4174}`;

/** Serves the web export and opens a browser for as long as `job` runs. */
export async function withPreview<Value>(
  job: (browser: Browser) => Promise<Value>,
): Promise<Value> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const server = createServer(sirv("dist", { single: true, maxAge: 3600 }));
  server.listen(Number(new URL(ORIGIN).port), "localhost");
  try {
    return await job(browser);
  } finally {
    await browser.close();
    server.close();
  }
}

/** Puts content in the browser's storage. Call it before opening the app. */
export async function seed(page: Page, content: Content): Promise<void> {
  await page.goto("/metadata.json");
  await page.evaluate(
    (values) => void Object.assign(localStorage, values),
    await storedValues(content),
  );
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function tab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true });
}
