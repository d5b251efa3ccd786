import { expect, test } from "bun:test";

import { openServices } from "../../../tests/fakes/services";
import { draftLine } from "../records/draft";
import { entryOn } from "../records/months";

const TODAY = "2027-01-27";

async function open(storage) {
  const services = await openServices({ storage });
  return {
    ...services,
    on: (date) => entryOn(services.store.get().data.entries, date),
    edit(date, changes) {
      const form = services.writing.openForm(date);
      form.onType({ ...form.values, ...changes });
    },
    async restart() {
      await services.drafts.flush();
      return open(services.storage);
    },
  };
}

test("a draft holds only what changed, so it cannot undo a later save of another field", async () => {
  const first = await open();
  await first.diary.save(TODAY, { summary: "Old", stickerId: "sun" });
  first.edit(TODAY, { body: "Three paragraphs" });
  const app = await first.restart();
  expect(app.drafts.on(TODAY)).toEqual({ form: { body: "Three paragraphs" } });

  app.writing.typeLine(TODAY, "New");
  await app.writing.saveLine(TODAY);
  await app.diary.save(TODAY, { stickerId: "rain" });
  await app.writing.saveForm(TODAY);
  expect(app.on(TODAY)).toMatchObject({
    summary: "New",
    body: "Three paragraphs",
    stickerId: "rain",
  });
  expect((await app.restart()).store.get().data.drafts).toEqual({});
});

test("the editor starts with the typed line, and discarding there keeps it", async () => {
  const { writing, drafts, edit } = await open();
  writing.typeLine(TODAY, "Typed");
  expect(writing.openForm(TODAY).values.summary).toBe("Typed");
  edit(TODAY, { summary: "Changed", body: "More" });
  writing.discardForm(TODAY);
  expect(drafts.on(TODAY)).toEqual({ line: "Typed" });
});

test("what is typed while a save runs stays a draft", async () => {
  const { writing, drafts, on } = await open();
  writing.typeLine(TODAY, "Rainy");
  const saving = writing.saveLine(TODAY);
  writing.typeLine(TODAY, "Rainy but calm");
  await saving;
  expect([on(TODAY).summary, draftLine(drafts.on(TODAY))]).toEqual(["Rainy", "Rainy but calm"]);
});

test("a paste far past every limit is refused, and kept whole as a draft", async () => {
  const app = await open();
  const body = "雪".repeat(1_000_000);
  app.edit(TODAY, { body });
  expect((await app.writing.saveForm(TODAY)).error).toBe("tooLong");
  expect((await app.restart()).writing.openForm(TODAY).values.body).toBe(body);
});

test("a draft that could not be stored says so, and is stored at the next chance", async () => {
  const app = await open();
  app.storage.failsToWrite = () => true;
  app.writing.typeLine(TODAY, "Fragile");
  await app.drafts.flush();
  expect(app.drafts.get().atRisk).toBe(true);
  app.storage.heal();
  expect((await app.restart()).drafts.on(TODAY)).toEqual({ line: "Fragile" });
  expect(app.drafts.get().atRisk).toBe(false);
});

test("a kill between a save and the clearing of its draft leaves no draft", async () => {
  const app = await open();
  app.writing.typeLine(TODAY, "Line");
  await app.drafts.flush();
  app.storage.writesLeft = 1;
  await app.writing.saveLine(TODAY);
  await app.store.reread();
  app.storage.heal();
  expect(app.storage.values.has(`diary:drafts/${TODAY}@0`)).toBe(true);
  expect((await open(app.storage)).drafts.on(TODAY)).toBeUndefined();
});

test("unsaved text follows the date to an empty day, but not onto another draft", async () => {
  const { writing, drafts, edit } = await open();
  writing.typeLine(TODAY, "Line");
  edit(TODAY, { body: "Body" });
  edit("2027-01-01", { body: "Another draft" });
  expect((await writing.moveDay(TODAY, "2027-01-01")).error).toBe("occupied");
  await writing.moveDay(TODAY, "2027-01-26");
  expect(drafts.on(TODAY)).toBeUndefined();
  expect(drafts.on("2027-01-26")).toEqual({ line: "Line", form: { body: "Body" } });
});

test("writing on a day that could not be read replaces none of its words", async () => {
  const first = await open();
  await first.diary.save(TODAY, {
    summary: "Old line",
    body: "Old body",
    reflection: "Old thought",
  });
  first.storage.failsToRead = (key) => key.includes("entries");
  const app = await first.restart();
  const form = app.writing.openForm(TODAY);
  form.onType({ ...form.values, summary: "New" });

  app.storage.heal();
  await app.store.reread();
  form.onType({ ...form.values, summary: "New line", body: "New body" });
  const later = await app.restart();
  await later.writing.saveForm(TODAY);
  expect(later.on(TODAY)).toMatchObject({
    summary: "New line",
    body: "New body\n\nOld line\n\nOld body",
    reflection: "Old thought",
  });
});

test("a draft that could not be read joins the one typed since", async () => {
  const first = await open();
  first.edit(TODAY, { body: "Long draft" });
  first.storage.failsToRead = (key) => key.includes("drafts");
  const app = await first.restart();
  app.storage.heal();
  app.writing.typeLine(TODAY, "Line");
  expect((await app.restart()).drafts.on(TODAY)).toEqual({
    line: "Line",
    form: { body: "Long draft" },
  });
});
