import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { losesWords } from "./words";

test.each([
  ["Rain.", "Rain, then sun!", false],
  ["雨の日", "冷たい雨の一日", false],
  ["happy", "unhappy", true],
  ["no no no", "no", true],
  ["猫と散歩", "犬と散歩", true],
  ["Tea 🌧️", "Tea", true],
  [":-(", "Fine", true],
])("from %j to %j, words are lost: %p", (before, after, isLost) => {
  expect(losesWords([before], [after])).toBe(isLost);
});

test("adding and reordering lose nothing, and taking any word away loses it", () => {
  const words = fc.array(fc.constantFrom("tea", "été", "雨", "שלום", "42", "😀"), { minLength: 1 });
  fc.assert(
    fc.property(words, words, (own, more) => {
      const before = [own.join(" ")];
      expect(losesWords(before, [more.join(" "), [...own].reverse().join("\n")])).toBe(false);
      expect(losesWords(before, [own.slice(1).join(" ")])).toBe(true);
    }),
    { seed: 1 },
  );
});
