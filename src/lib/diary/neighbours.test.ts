import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { entryOf } from "../../../scripts/samples/entries";
import { addDays } from "../dates";
import { groupByMonth } from "../records/months";
import { neighboursAmong, writtenNeighbours } from "./neighbours";

const day = fc.integer({ min: 0, max: 400 }).map((offset) => addDays("2026-11-01", offset));

test("a day's neighbours are the nearest written days, across any gap and in any order", () => {
  fc.assert(
    fc.property(fc.uniqueArray(day, { maxLength: 30 }), day, fc.nat(), (dates, other, at) => {
      const months = groupByMonth(dates.map((date) => entryOf(date, { summary: "A line" })));
      const sorted = [...dates].sort();
      for (const date of [other, dates[at % dates.length] ?? other]) {
        const expected = {
          previous: sorted.findLast((written) => written < date),
          next: sorted.find((written) => written > date),
        };
        expect(writtenNeighbours(months, date)).toEqual(expected);
        expect(neighboursAmong(dates, date)).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});
