import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf } from "../../../scripts/samples/entries";
import { addDays } from "../dates";
import { fold } from "../fold";
import { textsOf, type Entry, type Fields } from "../records/entry";
import { findDays } from "./find";
import { createWordIndex } from "./word-index";
import { termsOf } from "./words";

const NAMES = { rainbow: "Rainbow", tea: "Thé" };

function diaryOf(...days: (string | Partial<Fields>)[]): Entry[] {
  return days.map((day, at) =>
    entryOf(addDays("2027-01-01", at), typeof day === "string" ? { summary: day } : day),
  );
}

function search(entries: Entry[], query: string, index = createWordIndex()) {
  const found = findDays(index, entries, query, (id) => NAMES[id]);
  return { days: found.entries.map((entry) => entries.indexOf(entry)), isClose: found.isClose };
}

const exactly = (...days: number[]) => ({ days, isClose: false });
const closely = (...days: number[]) => ({ days, isClose: true });

test("every field is searched, to the end of the longest body", () => {
  const diary = diaryOf(
    "A heron",
    { body: `${"word ".repeat(19_998)}heron` },
    { gratitude: ["tea", "the heron"] },
    { reflection: "Herons wait" },
    "A crane",
  );
  expect(search(diary, "heron")).toEqual(exactly(0, 1, 2, 3));
});

test("a sticker is found by its name, also beside a word of the text", () => {
  const diary = diaryOf({ stickerId: "rainbow" }, { stickerId: "tea", summary: "With Mum" }, "Mum");
  expect(search(diary, "rainb")).toEqual(exactly(0));
  expect(search(diary, "mum the")).toEqual(exactly(1));
  expect(search(diary, "rainbwo")).toEqual(closely(0));
});

test("several words must all match, in any order and any field", () => {
  const diary = diaryOf("rain and tea", "tea", { summary: "Tea", body: "Rain" }, "rain");
  expect(search(diary, " tea\u3000rain ")).toEqual(exactly(0, 2));
});

test("a match does not run from one field into the next", () => {
  expect(search(diaryOf({ summary: "北", body: "海" }), "北海")).toEqual(exactly());
});

test.each([
  ["cafe", "Café"],
  ["CAFÉ", "cafe\u0301"],
  ["strasse", "Straße"],
  ["ｶﾌｪ", "カフェで"],
  ["lord's", "Lord’s day"],
  ["雪", "午後雪ふる"],
  ["(", "late (again)"],
  ["*", "5*"],
  ["\\", "a\\b"],
  ["🙂", "fine 🙂"],
  ["море", "Море"],
])("%s finds %s", (query, text) => {
  expect(search(diaryOf("other", text), query)).toEqual(exactly(1));
});

test.each([
  ["か", "がっこう"],
  [".*", "anything"],
  ["tex", "tea"],
  ["giraffe", "dentist"],
])("%s does not find %s", (query, text) => {
  expect(search(diaryOf(text), query)).toEqual(exactly());
});

test("exact matches come alone", () => {
  expect(search(diaryOf("chocolate", "choclate"), "choclate")).toEqual(exactly(1));
});

test.each([
  ["dentsit", "The dentist", "Such density"],
  ["choclate", "Chocolates", "A chapel"],
  ["hosue", "Our house", "Those people"],
  ["parmesan", "my Parmazan cheese", "A parson"],
  ["dentsit,", "dentist", "other"],
  ["チョコレト", "チョコレートを買う", "チョーク"],
])("%s is close to %s, and not to %s", (query, near, far) => {
  expect(search(diaryOf(near, far), query)).toEqual(closely(0));
});

test("only the misspelt word of a query is loosened", () => {
  const diary = diaryOf("rain at the dentist", "pain at the dentist", "rain");
  expect(search(diary, "rain dentsit")).toEqual(closely(0));
  expect(search(diary, "rain pain")).toEqual(exactly());
});

test("after a save only that entry is unread, and its old words are forgotten", () => {
  const index = createWordIndex();
  const [first, second] = diaryOf("secret garden", "garden party");
  Array.from(index.follow([first, second]));

  const edited = { ...first, summary: "walled garden" };
  expect(index.unread([edited, second])).toEqual([edited]);
  Array.from(index.follow([edited, second]));
  expect(index.words().sort()).toEqual(["garden", "party", "walled"]);
  expect(search([edited, second], "garden", index)).toEqual(exactly(0, 1));
});

test("through any edits and abandoned preparing, the index agrees with a plain scan", () => {
  const unit = fc.constantFrom("a", "b", "ab", "É", "ß", "s", "’", " ", "カ", "ｶﾞ", "雪", "(");
  const text = fc.string({ unit, maxLength: 14 });
  const round = fc.record({
    kept: fc.subarray([0, 1, 2, 3, 4, 5]),
    steps: fc.nat(20),
    query: fc.string({ unit, minLength: 1, maxLength: 4 }),
  });
  fc.assert(
    fc.property(fc.array(text, { minLength: 6 }), fc.array(round), (texts, rounds) => {
      const all = diaryOf(...texts.map((body) => ({ body, mood: 3 as const })));
      const index = createWordIndex();
      for (const { kept, steps, query } of rounds) {
        const entries = kept.map((at) => all[at]);
        const preparing = index.follow(entries);
        for (let step = 0; step < steps; step++) preparing.next();

        const found = findDays(index, entries, query, String);
        expect(found.isClose ? [] : found.entries).toEqual(
          entries.filter((entry) =>
            termsOf(query).every((term) => textsOf(entry).some((own) => fold(own).includes(term))),
          ),
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
