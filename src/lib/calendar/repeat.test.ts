import { expect, test } from "bun:test";

import { repeatDays } from "./repeat";

const TODAY = "2027-01-27";

test("a repeat is at most 50 events, the first included", () => {
  const days = repeatDays(TODAY, "weekly", TODAY);
  expect([days.length, days[0], days.at(-1)]).toEqual([49, "2027-02-03", "2028-01-05"]);
});

test("months and years that lack the day are skipped", () => {
  expect(repeatDays("2027-01-31", "monthly", TODAY).slice(0, 2)).toEqual([
    "2027-03-31",
    "2027-05-31",
  ]);
  expect(repeatDays("2028-02-29", "yearly", TODAY)).toEqual(["2032-02-29", "2036-02-29"]);
});

test("a birthday from long ago still reaches ten years ahead", () => {
  expect(repeatDays("1990-03-14", "yearly", TODAY).at(-1)).toBe("2037-03-14");
});
