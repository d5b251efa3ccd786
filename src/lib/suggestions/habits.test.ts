import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { addDays } from "../dates";
import { groupByMonth } from "../records/months";
import { habitsBefore } from "./habits";
import { offersFor, readLine } from "./offers";

const TODAY = "2027-03-01";
const BISCUIT = [
  ["Biscuit chased a squirrel", "dog"],
  ["Brushed Biscuit’s coat", "dog"],
];

/** `days` are a line and a sticker each, three weeks apart from yesterday backwards. */
function suggested(line, days, { language = "en", date = TODAY } = {}) {
  const months = groupByMonth(
    days.map(([summary, stickerId], index) =>
      entryOf(addDays(TODAY, -1 - 21 * index), { summary, stickerId }),
    ),
  );
  const habits = habitsBefore(date, months, language)(line, "");
  return offersFor(readLine(line, language), habits, []).suggested;
}

test("a word that went with a sticker on two days puts it first, and loses its usual meaning", () => {
  expect(suggested("Walked to the beach with Biscuit", BISCUIT)).toEqual(["dog", "walk", "beach"]);
});

test("one day is not enough, so a deleted day is forgotten", () => {
  expect(suggested("Out with Biscuit", BISCUIT.slice(1))).toEqual(["baking"]);
});

test("the day itself and later days do not count", () => {
  expect(suggested("Out with Biscuit", BISCUIT, { date: addDays(TODAY, -1) })).toEqual(["baking"]);
});

test("everyday words and feelings are not learned", () => {
  const days = [
    ["Went there today, happy", "dog"],
    ["Went there today, happy", "dog"],
  ];
  expect(suggested("Went there today, not happy", days)).toEqual(["sad"]);
});

test("a word that went with two stickers equally teaches neither", () => {
  const days = ["run", "run", "chat", "chat"].map((id) => ["With Priya", id]);
  expect(suggested("With Priya", days)).toEqual([]);
});

test("a sticker that is chosen on most days is not learned from a chance word", () => {
  const days = Array.from({ length: 30 }, (_, index) => [index < 2 ? "Kettle" : "Fine", "happy"]);
  expect(suggested("Kettle", days)).toEqual([]);
});

test("tact comes before habit", () => {
  const days = [...BISCUIT, ["Priya", "party"], ["Priya", "party"]];
  expect(suggested("Priya was there when Biscuit died", days)).toEqual(["grief", "dog"]);
});

test.each(["ポチ", "もち", "小太郎"])("the Japanese name %s is learned", (name) => {
  const days = [
    [`${name}と過ごした`, "emoji:🐇"],
    [`今日、${name}が来た`, "emoji:🐇"],
  ];
  expect(suggested(`${name}の日`, days, { language: "ja" })).toEqual(["emoji:🐇"]);
});
