import { describe, expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { openDiary } from "../../../tests/fakes/diary";
import { createFakeClock } from "../../../tests/fakes/services";
import { MINUTE_MS } from "../dates";

const TODAY = "2027-01-27";

describe("a draft", () => {
  test("cannot undo a later save of the same field", async () => {
    const first = await openDiary();
    first.drafts.type(TODAY, { body: "Three paragraphs", stickerId: "sad" });
    const app = await first.restart();
    app.writing.typeLine(TODAY, "New");
    await app.writing.chooseWithLine(TODAY, { stickerId: "happy" });
    expect(app.drafts.unsaved(TODAY)).toEqual({ body: "Three paragraphs" });

    await app.writing.saveAll(TODAY);
    expect(app.on(TODAY)).toMatchObject({
      summary: "New",
      body: "Three paragraphs",
      stickerId: "happy",
    });
    expect((await app.restart()).store.get().data).toMatchObject({ drafts: {}, versions: {} });
  });

  test("that is not yet stored cannot undo one either", async () => {
    const { drafts, diary, on } = await openDiary();
    drafts.type(TODAY, { stickerId: "sad" });
    await Promise.all([diary.save(TODAY, { stickerId: "happy" }), drafts.flush()]);
    expect([on(TODAY).stickerId, drafts.dates()]).toEqual(["happy", []]);
  });

  test("goes back to the line from Today by a discard, also after the editor cleared it", async () => {
    const app = await openDiary();
    app.writing.typeLine(TODAY, "Begun on Today");
    await app.drafts.leave();
    app.drafts.type(TODAY, { summary: "" });
    await app.drafts.flush();
    await app.writing.discard(TODAY, { summary: "Begun on Today" });
    expect((await app.restart()).drafts.unsaved(TODAY)).toEqual({ summary: "Begun on Today" });
  });

  test("is not made by outer whitespace", async () => {
    const { writing, drafts, storage } = await openDiary([entryOf(TODAY, { summary: "Rain" })]);
    writing.typeLine(TODAY, " Rain ");
    drafts.type(TODAY, { body: "\n\n" });
    await drafts.flush();
    expect([drafts.dates(), storage.writes]).toEqual([[], []]);
  });

  test.each([0, 1])("keeps what is typed while a save waits or runs (%d)", async (ms) => {
    const app = await openDiary();
    app.storage.delayMs = 2;
    app.drafts.type(TODAY, { body: "Rainy" });
    const saving = app.writing.saveAll(TODAY);
    if (ms > 0) await Bun.sleep(ms);
    app.drafts.type(TODAY, { body: "Rainy but calm" });
    await saving;
    const later = await app.restart();
    expect([later.on(TODAY).body, later.drafts.shown(TODAY).body]).toEqual([
      "Rainy",
      "Rainy but calm",
    ]);
  });

  test("holds a paste far past every limit, which a save refuses", async () => {
    const app = await openDiary();
    const body = "雪".repeat(1_000_000);
    app.drafts.type(TODAY, { body });
    expect((await app.writing.saveAll(TODAY)).error).toBe("tooLong");
    expect((await app.restart()).drafts.shown(TODAY).body).toBe(body);
  });

  test("that could not be stored says so, and is stored at the next chance", async () => {
    const app = await openDiary();
    app.storage.failsToWrite = () => true;
    app.writing.typeLine(TODAY, "Fragile");
    await app.drafts.flush();
    expect(app.drafts.get().atRisk).toBe(true);
    app.storage.heal();
    expect((await app.restart()).drafts.unsaved(TODAY)).toEqual({ summary: "Fragile" });
    expect(app.drafts.get().atRisk).toBe(false);
  });

  test("that could not be read joins the one typed since", async () => {
    const first = await openDiary();
    first.drafts.type(TODAY, { summary: "First line", body: "Long draft" });
    first.storage.failsToRead = (key) => key.includes("drafts");
    const app = await first.restart();
    app.storage.heal();
    app.writing.typeLine(TODAY, "Line");
    const later = await app.restart();
    expect(later.drafts.unsaved(TODAY)).toEqual({ summary: "Line", body: "Long draft" });
    expect(later.earlier()).toEqual([["typing", TODAY, "First line", "Long draft"]]);
  });

  test("moves with its entry to an empty day, but not onto another draft", async () => {
    const app = await openDiary([entryOf(TODAY, { summary: "Line" })]);
    app.drafts.type(TODAY, { body: "Body" });
    app.drafts.type("2027-01-01", { body: "Another draft" });
    expect((await app.writing.move(TODAY, "2027-01-01")).error).toBe("occupied");
    await app.writing.move(TODAY, "2027-01-26");
    expect(app.drafts.dates().sort()).toEqual(["2027-01-01", "2027-01-26"]);
    expect(app.drafts.shown("2027-01-26")).toMatchObject({ summary: "Line", body: "Body" });
    expect(app.earlier()).toEqual([]);
  });

  test("begun in Tokyo is saved to its day in Honolulu, also after a kill", async () => {
    const clock = createFakeClock("2027-01-27T16:00:00Z", "Asia/Tokyo");
    const first = await openDiary([], { clock });
    first.writing.typeLine("2027-01-28", "Night flight");
    clock.place = "Pacific/Honolulu";
    const app = await first.restart();
    await app.writing.saveLine("2027-01-28");
    expect(app.on("2027-01-28").summary).toBe("Night flight");
  });
});

describe("a sticker on Today", () => {
  test("saves the typed line, and its Undo leaves the line", async () => {
    const { writing, on, drafts } = await openDiary();
    writing.typeLine(TODAY, "Rainy");
    const placed = await writing.chooseWithLine(TODAY, { stickerId: "rain" });
    expect([on(TODAY).summary, drafts.dates()]).toEqual(["Rainy", []]);
    await writing.undoChoice(placed.value, { stickerId: "rain" });
    expect(on(TODAY)).toMatchObject({ summary: "Rainy", stickerId: null });
  });

  test.each(["", "a".repeat(201)])("leaves a cleared or overlong line a draft", async (summary) => {
    const { writing, on, drafts } = await openDiary([entryOf(TODAY, { summary: "Saved" })]);
    writing.typeLine(TODAY, summary);
    await writing.chooseWithLine(TODAY, { stickerId: "rain" });
    expect(on(TODAY)).toMatchObject({ summary: "Saved", stickerId: "rain" });
    expect(drafts.unsaved(TODAY)).toEqual({ summary });
  });

  test.each(["", "Later"])("comes back alone by Undo, when the line is now %j", async (summary) => {
    const { writing, diary, on } = await openDiary([
      entryOf(TODAY, { summary: "Old", stickerId: "sun" }),
    ]);
    const peeled = await diary.save(TODAY, { stickerId: null });
    await diary.save(TODAY, { summary });
    await writing.undoChoice(peeled.value, { stickerId: null });
    expect(on(TODAY)).toMatchObject({ summary, stickerId: "sun" });
  });
});

test("a line's overflow moves to the end of the body, and no word is lost", async () => {
  const { writing, drafts } = await openDiary([entryOf(TODAY, { body: "Morning." })]);
  const line = "A long walk. ".repeat(15).trim();
  writing.typeLine(TODAY, `${line} Then home to tea.`);
  writing.moveOverflow(TODAY);
  expect(drafts.shown(TODAY)).toMatchObject({
    summary: line,
    body: "Morning.\n\nThen home to tea.",
  });
});

describe("the day that the line writes to", () => {
  async function typedAt2357(text) {
    const clock = createFakeClock(`${TODAY}T23:57:00Z`);
    const app = await openDiary([entryOf(TODAY, { summary: "Rain" })], { clock });
    app.writing.typeLine(TODAY, text);
    function after(minutes, options) {
      clock.instant += minutes * MINUTE_MS;
      app.writing.day.tick(options);
      return app.writing.day.get();
    }
    return { ...app, after };
  }

  test.each(["", "Rain adn"])("is held over midnight by %j, and by backspacing", async (text) => {
    const { writing, after } = await typedAt2357(text);
    expect(after(30)).toBe(TODAY);
    writing.typeLine(TODAY, "Rain");
    expect(after(1)).toBe(TODAY);
  });

  test("is not held for long by a space", async () => {
    expect((await typedAt2357("Rain ")).after(11)).toBeUndefined();
  });

  test("outlasts a glance at another app, but not a night away", async () => {
    const { after } = await typedAt2357("Rain and");
    expect(after(5, { wasAway: true })).toBe(TODAY);
    expect(after(480, { wasAway: true })).toBeUndefined();
  });

  test.each(["saveLine", "saveAll", "discardLine", "remove", "move"])(
    "ends with %s",
    async (action) => {
      const { writing, after } = await typedAt2357("Rain and");
      after(5);
      expect((await writing[action](TODAY, "2027-01-28")).ok).toBe(true);
      expect(writing.day.get()).toBeUndefined();
    },
  );
});
