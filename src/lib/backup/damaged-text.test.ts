import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { backupWith, servicesHolding } from "../../../tests/fakes/backups";
import { openServices } from "../../../tests/fakes/services";
import { createFormat } from "../i18n/format";
import { translatorFor } from "../i18n/translate";
import { describeDocuments } from "../store/describe";
import { deliverDamagedText, eraseDamagedText } from "./damaged-text";
import { prepareExport } from "./export";
import { importBackup } from "./import";
import { undoImport } from "./undo";

const [JANUARY, TODAY] = ["entries/2027-01", "2027-01-27"];
const entries = [entryOf("2026-12-30", { summary: "Old" }), entryOf("2027-01-02", { mood: 3 })];
const saved = async () => true;

async function withJanuaryAs(text = '[{"summary":"Still legible', app = undefined) {
  const { storage } = app ?? (await servicesHolding({ entries }));
  storage.values.set(
    [...storage.values.keys()].find((key) => key.startsWith(`diary:${JANUARY}`)),
    text,
  );
  return openServices({ storage });
}

async function missingAfterRestart({ storage }) {
  return (await prepareExport(await openServices({ storage }))).missing;
}

test("damaged text can be shared before and after a save replaces it", async () => {
  const app = await withJanuaryAs();
  const shared = [];
  const deliver = async ([file]) => shared.push(Buffer.from(file.bytes).toString()) > 0;
  await deliverDamagedText(app, deliver);
  await app.diary.save(TODAY, { summary: "New" });
  await deliverDamagedText(app, deliver);
  const expected = '# entries/2027-01\n\n[{"summary":"Still legible\n';
  expect(shared).toEqual([expected, expected]);
});

test("exports are incomplete until replaced text is shared, and again after new damage", async () => {
  let app;
  for (const text of ["first damage", "second damage"]) {
    app = await withJanuaryAs(text, app);
    await app.diary.save(TODAY, { summary: "New" });
    await deliverDamagedText(app, async () => false);
    expect(await missingAfterRestart(app)).toEqual([JANUARY]);
    await deliverDamagedText(app, saved);
    expect(await missingAfterRestart(app)).toEqual([]);
  }
});

test.each(["merge", "replace"])(
  "%s from a good file heals a month, until it is undone",
  async (mode) => {
    const app = await withJanuaryAs();
    const { setId } = (await importBackup(app, backupWith({ entries }), mode)).value;
    expect([app.store.get().damage, await missingAfterRestart(app)]).toEqual([{}, []]);
    expect(await app.store.damagedText()).toHaveLength(1);
    await undoImport(app, setId);
    expect(await missingAfterRestart(app)).toEqual([JANUARY]);
  },
);

test.each([
  ["merge", [JANUARY]],
  ["replace", []],
])("%s from a file without the damaged month leaves %j missing", async (mode, missing) => {
  const app = await withJanuaryAs();
  await importBackup(app, backupWith({ entries: [entries[0]] }), mode);
  expect(await missingAfterRestart(app)).toEqual(missing);
});

test("dismissing damage keeps its text and its sound records, and exports stay incomplete", async () => {
  const text = JSON.stringify([entries[1], { summary: "Half a record" }]);
  const first = await withJanuaryAs(text);
  await first.store.setDamageAside();
  const { store } = await openServices({ storage: first.storage });
  expect([store.get().damage, store.get().data.entries["2027-01"]]).toEqual([{}, [entries[1]]]);
  expect(await store.damagedText()).toEqual([{ name: JANUARY, text }]);
  expect(await missingAfterRestart(first)).toEqual([JANUARY]);
});

test("damaged text can be erased, on full storage too, and later damage counts afresh", async () => {
  const first = await withJanuaryAs("first damage");
  await first.diary.save(TODAY, { summary: "New" });
  await deliverDamagedText(first, saved);
  const app = await withJanuaryAs("second damage", first);
  app.storage.capacity = [...app.storage.values.values()].join("").length;
  expect((await eraseDamagedText(app)).ok).toBe(true);
  expect([...app.storage.values.values()].join()).not.toContain("damage");
  expect(await missingAfterRestart(app)).toEqual([]);

  app.storage.heal();
  await app.diary.save(TODAY, { summary: "New" });
  await (await withJanuaryAs("third damage", app)).store.setDamageAside();
  expect(await missingAfterRestart(app)).toEqual([JANUARY]);
});

test("damaged versions and removal notes have names, can be dismissed, and spoil no export", async () => {
  const { storage } = await servicesHolding({ entries });
  storage.values.set("diary:versions/x@0", "{").set("diary:removedIds@0", "{");
  const app = await openServices({ storage });
  const format = createFormat("en", { locales: [], weekStart: 1, uses24Hours: true });
  expect(describeDocuments(Object.keys(app.store.get().damage), translatorFor("en"), format)).toBe(
    "the safety copy's notes, earlier versions",
  );
  expect((await prepareExport(app)).content).toBe("whole");
  await app.store.setDamageAside();
  expect((await openServices({ storage })).store.get().damage).toEqual({});
});
