import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { trendOf } from "./trend";

const entries = [
  entryOf("2027-01-01", { mood: 2 }),
  entryOf("2027-01-02", { mood: 5 }),
  entryOf("2027-01-03", { summary: "No mood" }),
  entryOf("2027-01-04", { mood: 4 }),
  entryOf("2027-01-06", { mood: 3 }),
];

test("unwritten and unrecorded days are gaps, and do not count as zeros", () => {
  const { stretches, ...summary } = trendOf(entries, "mood");
  expect(stretches.map((stretch) => stretch.map(({ day }) => day))).toEqual([[1, 2], [4], [6]]);
  expect(summary).toEqual({ count: 4, average: 3.5, low: 2, high: 5 });
});

test("a scale that was never recorded has no trend", () => {
  expect(trendOf(entries, "energy")).toBeUndefined();
});
