import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { openDiary } from "../../../tests/fakes/diary";
import { daysOf } from "../dates";

const TODAY = "2027-01-27";

function page(word, length = 10_000) {
  return `${word} `.repeat(length).slice(0, length).trim();
}

function leaveRoom(storage, room) {
  storage.capacity = [...storage.values.values()].join("").length + room;
}

test("with room for 15,000 characters, a draft of 10,000 is saved", async () => {
  const app = await openDiary([entryOf("2027-01-02", { body: page("older", 50_000) })]);
  leaveRoom(app.storage, 15_000);
  app.drafts.type(TODAY, { body: page("new") });
  await app.drafts.flush();
  expect((await app.writing.saveAll(TODAY)).ok).toBe(true);
  const later = await app.restart();
  expect([later.on(TODAY).body, later.drafts.dates()]).toEqual([page("new"), []]);
});

test("a draft that gave up its room for a save that then failed is still there", async () => {
  const app = await openDiary();
  app.drafts.type(TODAY, { body: page("new") });
  await app.drafts.flush();
  leaveRoom(app.storage, 0);
  expect((await app.writing.saveAll(TODAY)).error).toBe("storageFull");
  expect((await app.restart()).drafts.shown(TODAY).body).toBe(page("new"));

  app.storage.failsToWrite = (key) => key.includes("drafts") && !app.storage.values.has(key);
  expect((await app.writing.saveAll(TODAY)).ok).toBe(false);
  expect([app.drafts.shown(TODAY).body, app.drafts.get().atRisk]).toEqual([page("new"), true]);
});

test("a draft's room is not spent on copying a corrupt month aside", async () => {
  const first = await openDiary();
  first.drafts.type(TODAY, { body: page("new") });
  first.storage.values.set("diary:entries/2027-01@0", "[{");
  const app = await first.restart();
  leaveRoom(app.storage, 0);
  expect((await app.writing.saveAll(TODAY)).error).toBe("storageFull");
  const later = await openDiary([], { storage: app.storage });
  expect(later.drafts.shown(TODAY).body).toBe(page("new"));
});

async function withThreeVersions() {
  const dates = ["2027-01-01", "2027-01-02", "2027-01-03"];
  const app = await openDiary(dates.map((date) => entryOf(date, { body: page("gone") })));
  for (const date of dates) await app.diary.remove(date);
  leaveRoom(app.storage, 0);
  return app;
}

test("the oldest versions give way to new words", async () => {
  const app = await withThreeVersions();
  expect((await app.diary.save(TODAY, { body: page("new", 5000) })).ok).toBe(true);
  const kept = (await app.restart()).earlier().map(([, date]) => date);
  expect(kept).toEqual(["2027-01-03", "2027-01-02"]);
});

test("no version gives way to a write that does not fit anyway", async () => {
  const app = await withThreeVersions();
  expect((await app.diary.save(TODAY, { body: page("new", 90_000) })).error).toBe("storageFull");
  expect((await app.restart()).earlier()).toHaveLength(3);
});

test("with no room for a version, a delete asks before it goes on without one", async () => {
  const app = await openDiary([
    entryOf(TODAY, { body: page("long") }),
    entryOf("2027-01-02", { mood: 1 }),
  ]);
  leaveRoom(app.storage, 0);
  expect((await app.diary.remove(TODAY)).error).toBe("storageFull");
  expect(app.on(TODAY)).toBeDefined();
  app.noRoom.mayGoOn = true;
  expect((await app.diary.remove(TODAY)).ok).toBe(true);
  expect([app.on(TODAY), app.earlier(), app.noRoom.asked]).toEqual([undefined, [], 2]);
});

test.each([
  [true, "Third try"],
  [false, page("left")],
])("with no room, typing over a draft that was left asks once: %p", async (mayGoOn, body) => {
  const app = await openDiary();
  app.drafts.type(TODAY, { body: page("left") });
  await app.drafts.leave();
  leaveRoom(app.storage, 0);
  app.noRoom.mayGoOn = mayGoOn;
  const flushes = ["First try", "Second try", "Third try"].map((typed) => {
    app.drafts.type(TODAY, { body: typed });
    return app.drafts.flush();
  });
  await Promise.all(flushes);
  expect([app.noRoom.asked, app.drafts.get().atRisk]).toEqual([1, !mayGoOn]);
  expect(app.drafts.shown(TODAY).body).toBe("Third try");
  expect((await app.restart()).drafts.shown(TODAY).body).toBe(body);
});

test("a writer who let a draft go for lack of room is not asked about it again", async () => {
  const app = await openDiary();
  app.drafts.type(TODAY, { body: page("left") });
  await app.drafts.leave();
  leaveRoom(app.storage, 0);
  app.noRoom.mayGoOn = true;
  for (const body of [page("new"), page("new", 9000)]) {
    app.drafts.type(TODAY, { body });
    await app.drafts.flush();
  }
  expect([app.noRoom.asked, app.drafts.get().atRisk]).toEqual([1, false]);
});

test("a day of a split month can be deleted once other days have made room, as the message says", async () => {
  const long = (date) => entryOf(date, { body: page("long", 100_000) });
  const [split, others] = [daysOf("2026-12").slice(0, 12), daysOf("2026-11").slice(0, 9)];
  const app = await openDiary([...split, ...others].map(long));
  leaveRoom(app.storage, 300_000);
  app.noRoom.mayGoOn = true;
  expect((await app.diary.remove(split[0])).error).toBe("storageFull");
  for (const date of others) expect((await app.diary.remove(date)).ok).toBe(true);
  expect((await app.diary.remove(split[0])).ok).toBe(true);
  expect((await app.restart()).store.get().data.entries["2026-12"]).toHaveLength(11);
});
