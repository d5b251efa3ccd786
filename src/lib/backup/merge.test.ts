import { describe, expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf } from "../../../scripts/samples/entries";
import { anyContent, backupWith, servicesHolding } from "../../../tests/fakes/backups";
import { openDiary } from "../../../tests/fakes/diary";
import { allEntries } from "../records/months";
import { allTasks } from "../records/task-pages";
import { textsOfDay } from "../records/version";
import { losesWords } from "../records/words";
import { dayIn } from "../store/data";
import { backupOf } from "./format";
import { importBackup } from "./import";

const [DAY, OTHER_DAY] = ["2027-01-10", "2026-12-24"];
const page = entryOf(DAY, { body: "A long page", mood: 2 });

/** Two phones with one clock. Each step on either comes a minute after the one before. */
async function twoPhones(entries = []) {
  const here = await openDiary(entries);
  const there = await openDiary(entries, { clock: here.clock });
  async function inOrder(...steps) {
    for (const step of steps) {
      here.clock.instant += 60_000;
      await step();
    }
  }
  return { here, there, inOrder };
}

/** Merges one phone's export into the other, and checks that doing so again writes nothing. */
async function merge(from, into) {
  await from.drafts.flush();
  const file = backupOf(from.store.get().data, from.clock.now());
  await importBackup(into, file, "merge");
  into.storage.heal();
  await importBackup(into, file, "merge");
  expect(into.storage.writes).toEqual([]);
}

function datesOf(app) {
  return allEntries(app.store.get().data.entries).map(({ date }) => date);
}

describe.each(["here", "there"])("merged %s", (target) => {
  async function merged({ here, there }) {
    const [from, into] = target === "here" ? [there, here] : [here, there];
    await merge(from, into);
    return into;
  }

  test("a newer sticker made apart joins the page", async () => {
    const phones = await twoPhones();
    await phones.inOrder(
      () => phones.here.diary.save(DAY, { body: "A long page", mood: 2, energy: 1 }),
      () => phones.there.diary.save(DAY, { stickerId: "rain", mood: 4 }),
    );
    const app = await merged(phones);
    expect(app.on(DAY)).toMatchObject({
      body: "A long page",
      stickerId: "rain",
      mood: 4,
      energy: 1,
    });
  });

  test("an older sticker joins the page too, and the page's own choices stay", async () => {
    const phones = await twoPhones();
    await phones.inOrder(
      () => phones.there.diary.save(DAY, { stickerId: "rain", mood: 4 }),
      () => phones.here.diary.save(DAY, { summary: "A line", mood: 2 }),
    );
    expect((await merged(phones)).on(DAY)).toMatchObject({
      summary: "A line",
      stickerId: "rain",
      mood: 2,
    });
  });

  test("the newer words win, even none, and the loser's become a version", async () => {
    const phones = await twoPhones([page]);
    await phones.there.diary.save(DAY, { body: "" });
    const app = await merged(phones);
    expect(app.on(DAY).body).toBe("");
    expect(app.earlier().map(([, , text]) => text)).toEqual(["A long page"]);
  });

  test("a moved entry ends on one date, and its draft with it", async () => {
    const phones = await twoPhones([page]);
    await phones.inOrder(
      () => phones.there.diary.move(DAY, OTHER_DAY),
      () => phones.here.drafts.type(DAY, { reflection: "Unsaved" }),
    );
    const app = await merged(phones);
    expect([datesOf(app), app.drafts.dates()]).toEqual([[OTHER_DAY], [OTHER_DAY]]);
  });

  test("an entry moved onto a day with newer words stays where it was", async () => {
    const phones = await twoPhones([page]);
    await phones.inOrder(
      () => phones.there.diary.move(DAY, OTHER_DAY),
      () => phones.here.diary.save(OTHER_DAY, { summary: "Christmas Eve" }),
    );
    const app = await merged(phones);
    expect([app.on(DAY).body, app.on(OTHER_DAY).summary]).toEqual(["A long page", "Christmas Eve"]);
  });

  test("a draft does not undo a later save, and keeps its other fields", async () => {
    const phones = await twoPhones([page]);
    await phones.inOrder(
      () => phones.there.drafts.type(DAY, { body: "Second thoughts", summary: "A title" }),
      () => phones.here.diary.save(DAY, { body: "A long page, finished" }),
    );
    const app = await merged(phones);
    expect(app.drafts.shown(DAY)).toMatchObject({
      summary: "A title",
      body: "A long page, finished",
    });
    expect(app.earlier().flat()).toContain("Second thoughts");
  });

  test("of two drafts the later one shows, and the other's words become a version", async () => {
    const phones = await twoPhones();
    await phones.inOrder(
      () => phones.there.drafts.type(DAY, { summary: "First try", body: "Notes" }),
      () => phones.here.drafts.type(DAY, { summary: "Better" }),
    );
    const app = await merged(phones);
    expect(app.drafts.unsaved(DAY)).toEqual({ summary: "Better", body: "Notes" });
    expect(app.earlier().flat()).toContain("First try");
  });
});

test("a tie keeps the local entry", async () => {
  const app = await openDiary([page]);
  await importBackup(app, backupWith({ entries: [{ ...page, body: "Theirs" }] }), "merge");
  expect([app.on(DAY), app.earlier()]).toEqual([page, [["merge", DAY, "Theirs"]]]);
  expect(app.newestVersion().isFromFile).toBe(true);
});

test("two diaries that only happen to share an id keep both entries", async () => {
  const app = await openDiary([page]);
  const stranger = { ...entryOf(OTHER_DAY, { summary: "Another diary" }), id: page.id };
  await importBackup(app, backupWith({ entries: [stranger] }), "merge");
  expect(datesOf(app)).toEqual([OTHER_DAY, DAY]);
  expect(app.on(OTHER_DAY).id).not.toBe(page.id);
});

test("any merge loses no word, keeps the newer tasks and local settings, and a second changes nothing", () =>
  fc.assert(
    fc.asyncProperty(anyContent, anyContent, async (local, content) => {
      const [app, other] = [await servicesHolding(local), await servicesHolding(content)];
      const sides = [app, other].map(({ store }) => store.get().data);
      await merge(other, app);
      const { data } = app.store.get();

      const daysIn = (side) =>
        [...allEntries(side.entries).map(({ date }) => date), ...Object.keys(side.drafts)].map(
          (date) => dayIn(side, date),
        );
      const kept = [
        ...daysIn(data),
        ...Object.values(data.versions).flatMap((set) => set.versions),
      ].flatMap(textsOfDay);
      for (const text of sides.flatMap(daysIn).flatMap(textsOfDay)) {
        expect(losesWords([text], kept)).toBe(false);
      }
      const ids = allEntries(data.entries).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);

      const newestLast = [...content.tasks, ...local.tasks].sort((one, two) =>
        one.updatedAt.localeCompare(two.updatedAt),
      );
      const byId = (tasks) => new Map(tasks.map((task) => [task.id, task]));
      expect(byId(allTasks(data.tasks))).toEqual(byId(newestLast));
      expect(data).toMatchObject({ settings: local.settings, calendarPrefs: local.calendarPrefs });
    }),
    { seed: 1, numRuns: Number(process.env.RUNS ?? 150) },
  ));
