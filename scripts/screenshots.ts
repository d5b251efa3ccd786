import { faker } from "@faker-js/faker/locale/en";
import type { Page } from "@playwright/test";

import { STEPS } from "@/lib/records/fields";
import type { Settings } from "@/lib/records/settings";

import { PHONE } from "./browser";
import { button, ORIGIN, seed, withPreview } from "./preview";
import { entryOf, sampleEntries } from "./samples/entries";
import { taskOf } from "./samples/tasks";

const NOW = "2027-01-27T20:00:00Z";
const BODY =
  "It rained from breakfast on, and for once I did not mind. Took the long way to the post office, with the big umbrella.\n\nSoup in the evening.";

const entries = sampleEntries({ days: 392, kind: "lines", seed: 11 })
  .filter(() => faker.datatype.boolean(0.93))
  .map((entry, day) =>
    entryOf(entry.date, {
      summary: entry.summary,
      stickerId: entry.stickerId,
      mood: wave(day / 3),
      energy: day % 9 === 0 ? null : wave(day / 2.2 + 1),
    }),
  )
  .concat(
    entryOf("2027-01-27", {
      summary: "Rainy but calm",
      body: BODY,
      gratitude: ["Dry socks", "Leek soup"],
      stickerId: "rain",
      mood: 4,
      energy: 2,
    }),
  );
const tasks = [taskOf({ dueDate: "2027-01-27", time: "16:00" })];

const SHOTS: Record<
  string,
  { path: string; theme?: Settings["theme"]; prepare?: (page: Page) => Promise<void> }
> = {
  today: { path: "/" },
  day: { path: "/day/2027-01-27" },
  editor: { path: "/entry/2027-01-27", theme: "sepia" },
  picker: { path: "/", prepare: (page) => button(page, "All").click() },
  month: { path: "/diary", prepare: openMonth },
  year: {
    path: "/diary",
    async prepare(page) {
      await openMonth(page);
      await button(page, "Year").click();
      await button(page, "Previous year").click();
    },
  },
  timeline: { path: "/diary", theme: "dark" },
};

await withPreview(async (browser) => {
  for (const [name, { path, theme = "light", prepare }] of Object.entries(SHOTS)) {
    const page = await browser.newPage({ ...PHONE, baseURL: ORIGIN, deviceScaleFactor: 1.5 });
    await page.clock.install({ time: NOW });
    await seed(page, { entries, tasks, settings: { theme, lastExportAt: NOW } });
    await page.goto(path);
    await page.getByRole("main").waitFor();
    await prepare?.(page);
    await page.waitForTimeout(800);
    await page.screenshot({ path: `docs/images/${name}.png` });
    await page.close();
  }
});

function openMonth(page: Page): Promise<void> {
  return page.getByRole("radio", { name: "Calendar" }).click();
}

function wave(at: number) {
  return STEPS[Math.round(2.4 + 1.6 * Math.sin(at))] ?? null;
}
