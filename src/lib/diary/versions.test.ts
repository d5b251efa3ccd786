import { describe, expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { openDiary } from "../../../tests/fakes/diary";
import { DAY_MS } from "../dates";
import { ok } from "../result";

const TODAY = "2027-01-27";
const ENTRY = entryOf(TODAY, { summary: "Old line", body: "Old body", mood: 2 });

describe("what is kept", () => {
  test.each([
    { summary: "Old line, and more" },
    { summary: "Old", body: "line Old body" },
    { mood: 5, stickerId: "sun" },
  ])("nothing, when a save is %j", async (changes) => {
    const { diary, earlier } = await openDiary([ENTRY]);
    await diary.save(TODAY, changes);
    expect(earlier()).toEqual([]);
  });

  test("words that any write removes, though its recipe knows nothing of versions", async () => {
    const { store, earlier } = await openDiary([ENTRY]);
    await store.update((next) => ok((next.entries = {})));
    expect(earlier()).toEqual([["save", TODAY, "Old line", "Old body"]]);
  });

  test("a deleted day that had only a sticker, but not a peeled one", async () => {
    const { diary, earlier } = await openDiary();
    for (const clear of [() => diary.save(TODAY, { stickerId: null }), () => diary.remove(TODAY)]) {
      await diary.save(TODAY, { stickerId: "sun" });
      await clear();
    }
    expect(earlier()).toEqual([["delete", TODAY]]);
  });

  test("nothing of backspacing, but a draft that was left and then typed over", async () => {
    const { drafts, earlier } = await openDiary();
    async function type(...bodies) {
      for (const body of bodies) {
        drafts.type(TODAY, { body });
        await drafts.flush();
      }
    }
    await type("Teh", "The night");
    await drafts.leave();
    await type("The night train");
    expect(earlier()).toEqual([]);
    await type("A", "A bus", "A tram");
    expect(earlier()).toEqual([["typing", TODAY, "The night"]]);
  });

  test("the words of a day that could not be read while it was written over", async () => {
    const first = await openDiary([ENTRY]);
    first.storage.failsToRead = (key) => key.includes("entries");
    const app = await first.restart();
    app.writing.typeLine(TODAY, "New");
    app.storage.heal();
    await app.writing.saveLine(TODAY);
    expect(app.on(TODAY)).toMatchObject({ summary: "New", body: "Old body" });
    expect(app.earlier()).toEqual([["save", TODAY, "Old line", "Old body"]]);
  });

  test("in the same write: a kill at any point leaves all the old or all the new", async () => {
    for (let writes = 0, isDone = false; !isDone; writes++) {
      const app = await openDiary([ENTRY]);
      app.writing.typeLine(TODAY, "New");
      await app.drafts.flush();
      app.storage.writesLeft = writes;
      const { ok: isSaved } = await app.writing.saveLine(TODAY);
      isDone = app.storage.writesLeft >= 0;
      app.storage.heal();
      const later = await app.restart();
      expect([later.on(TODAY).summary, later.drafts.dates(), later.earlier().length]).toEqual(
        isSaved ? ["New", [], 1] : ["Old line", [TODAY], 0],
      );
    }
  });
});

describe("restoring", () => {
  test("a deleted day brings back all that was on screen, after a restart too", async () => {
    const first = await openDiary([ENTRY]);
    first.drafts.type(TODAY, { summary: "Typed", reflection: "Not yet stored" });
    const shown = first.drafts.shown(TODAY);
    await first.diary.remove(TODAY);
    const app = await first.restart();
    expect(app.drafts.dates()).toEqual([]);
    await app.diary.restore(app.newestVersion());
    expect([app.on(TODAY), app.drafts.shown(TODAY), app.earlier()]).toEqual([ENTRY, shown, []]);
  });

  test("keeps what it displaces, wins a later merge, and can be undone", async () => {
    const { diary, on, earlier, newestVersion } = await openDiary([ENTRY]);
    const { entry: newer } = (await diary.save(TODAY, { body: "New body" })).value.after;
    const restored = await diary.restore(newestVersion());
    expect(on(TODAY).updatedAt > newer.updatedAt).toBe(true);
    expect(earlier()).toEqual([["restore", TODAY, "Old line", "New body"]]);
    await diary.undo(restored.value);
    expect(on(TODAY).body).toBe("New body");
    expect(earlier()).toEqual([["restore", TODAY, "Old line", "Old body"]]);
  });

  test("by Undo keeps a sticker placed since, and sets a new line aside", async () => {
    const { diary, on, earlier } = await openDiary([ENTRY]);
    const removed = await diary.remove(TODAY);
    await diary.save(TODAY, { summary: "New", stickerId: "sun" });
    await diary.undo(removed.value);
    expect(on(TODAY)).toMatchObject({ summary: "Old line", mood: 2, stickerId: "sun" });
    expect(earlier()).toEqual([["restore", TODAY, "New"]]);
  });

  test("a discarded draft leaves the entry alone", async () => {
    const { diary, drafts, on, newestVersion } = await openDiary([ENTRY]);
    drafts.type(TODAY, { body: "Second thoughts" });
    await diary.discard(TODAY);
    await diary.save(TODAY, { summary: "Old line, longer" });
    await diary.restore(newestVersion());
    expect(on(TODAY).summary).toBe("Old line, longer");
    expect(drafts.unsaved(TODAY)).toEqual({ body: "Second thoughts" });
  });

  test("an entry that has since moved gives the two days different ids", async () => {
    const { diary, on, newestVersion } = await openDiary([ENTRY]);
    await diary.save(TODAY, { body: "New body" });
    await diary.move(TODAY, "2027-01-02");
    await diary.restore(newestVersion());
    expect(on(TODAY).id).not.toBe(on("2027-01-02").id);
  });

  test("that fails leaves the version, which can be erased for good", async () => {
    const { diary, versions, storage, newestVersion } = await openDiary([ENTRY]);
    await diary.remove(TODAY);
    storage.failsToWrite = (key) => key.includes("entries");
    expect((await diary.restore(newestVersion())).error).toBe("writeFailed");
    storage.heal();
    await versions.erase(newestVersion());
    expect([...storage.values.values()].join()).not.toContain("Old");
  });
});

describe("expiry", () => {
  async function withVersion(cause = "delete") {
    const app = await openDiary([ENTRY]);
    await app.store.update((next, _saved, intent) => {
      intent.cause = cause;
      return ok((next.entries = {}));
    });
    await app.versions.expire();
    return async function keptAfter(jumps, before = () => {}) {
      await before(app);
      for (const days of jumps) {
        app.clock.instant += days * DAY_MS;
        await app.versions.expire();
      }
      return app.earlier().length;
    };
  }
  const days = (count) => Array(count).fill(1);

  test("comes on the thirtieth day", async () => {
    const keptAfter = await withVersion();
    expect([await keptAfter(days(29)), await keptAfter([1])]).toEqual([1, 0]);
  });

  test("is not hurried by a wrong clock, in either direction", async () => {
    const keptAfter = await withVersion();
    expect(await keptAfter([40, -40, 3650, ...days(5), -3650, -9000, 9000])).toBe(1);
    expect(await keptAfter(days(20).flatMap(() => [1, -1]))).toBe(1);
  });

  test("waits until what an import set aside has been seen", async () => {
    const keptAfter = await withVersion("replace");
    expect(await keptAfter(days(60))).toBe(1);
    expect(await keptAfter([1], (app) => app.versions.markSeen())).toBe(0);
  });
});
