import { expect, test } from "bun:test";

import { openDiary } from "../../../tests/fakes/diary";
import { createFakeStorage } from "../../../tests/fakes/storage";

const DATE = "2027-01-26";

function openWith(draft) {
  const storage = createFakeStorage({ [`diary:drafts/${DATE}@0`]: JSON.stringify(draft) });
  return openDiary([], { storage });
}

test.each([
  [{ line: "Typed" }, { summary: "Typed" }],
  [{ form: { body: "Body", mood: 2 } }, { body: "Body", mood: 2 }],
  [
    { line: "Typed", form: { summary: "Typed on", body: "B" } },
    { summary: "Typed on", body: "B" },
  ],
  [{ blind: true, form: { gratitude: ["", "tea"] } }, { gratitude: ["", "tea"] }],
])("the draft %j of 0.1.0 opens whole, with nothing written", async (old, fields) => {
  const { drafts, store, storage } = await openWith(old);
  expect([drafts.unsaved(DATE), store.get().damage, storage.writes]).toEqual([fields, {}, []]);
});

test("a line that the editor of 0.1.0 had written over becomes an earlier version, once", async () => {
  const app = await (await openWith({ line: "Typed", form: { summary: "Changed" } })).restart();
  expect(app.drafts.unsaved(DATE)).toEqual({ summary: "Changed" });
  expect(app.earlier()).toEqual([["typing", DATE, "Typed"]]);
  await app.versions.erase(app.newestVersion());
  expect((await app.restart()).earlier()).toEqual([]);
});
