import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { resultsOf } from "./results";

const [rainy, sunny, plain] = ["rain", "sun", null].map((stickerId) =>
  entryOf("2027-01-01", { summary: "A day", stickerId }),
);
const of = (...days) => ({ days, terms: [] });
const found = { exact: of(rainy), close: of(sunny), inside: of(plain, sunny) };

test("exact matches are shown alone, until another kind is chosen", () => {
  expect(resultsOf(found, { stickerId: null })).toMatchObject({
    days: [rainy],
    counts: { exact: 1, close: 1, inside: 2 },
  });
  expect(resultsOf(found, { stickerId: null, kind: "inside" }).days).toEqual([plain, sunny]);
});

test("without exact matches the best of the rest is shown, once close ones are known", () => {
  expect(resultsOf(found, { stickerId: "sun" })).toMatchObject({ kind: "close", days: [sunny] });
  expect(resultsOf({ ...found, close: of() }, { stickerId: "sun" }).kind).toBe("inside");
  expect(resultsOf({ ...found, close: undefined }, { stickerId: "sun" }).kind).toBeUndefined();
});
