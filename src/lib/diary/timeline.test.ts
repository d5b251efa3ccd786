import { expect, test } from "bun:test";

import { entryOf } from "../../../scripts/samples/entries";
import { groupByMonth } from "../records/months";
import { latestFirst, underMonths } from "./timeline";

const old = entryOf("1917-01-05", { stickerId: "rain" });
const early = entryOf("2027-01-02", { summary: "Plain" });
const late = entryOf("2027-01-20", { stickerId: "rain" });
const months = groupByMonth([early, old, late]);

test("days run from the latest back, each month under its own heading", () => {
  expect(underMonths(latestFirst(months))).toEqual(["2027-01", late, early, "1917-01", old]);
  expect(months["2027-01"]).toEqual([early, late]);
});

test("a sticker leaves only its own days", () => {
  expect(latestFirst(months, "rain")).toEqual([late, old]);
  expect(underMonths(latestFirst(months, "sun"))).toEqual([]);
});
