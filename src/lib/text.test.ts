import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { excerpt, excess } from "./text";

test("a limit counts code points, without outer whitespace", () => {
  expect(excess("😀".repeat(200), 200)).toBe(0);
  expect(excess("😀".repeat(203), 200)).toBe(3);
  expect(excess(` ${"a".repeat(200)}\n`, 200)).toBe(0);
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), fc.nat(12), (text, limit) => {
      expect(excess(text, limit)).toBe(Math.max(0, [...text.trim()].length - limit));
    }),
    { seed: 1 },
  );
});

test.each(["👩‍👩‍👧‍👦", "🇯🇵", "e\u0301", "か\u3099", "👍🏽"])("an excerpt never splits %s", (character) => {
  const start = "a".repeat(119) + character;
  expect(excerpt(`${start}${character}`, 120)).toBe(`${start}…`);
  expect(excerpt(start, 120)).toBe(start);
});
