import { expect, test } from "bun:test";

import { parsePeriod, periodLabel } from "./period";

test.each([{ month: "2027-01" }, { year: 1660 }])("%j comes back from its label", (period) => {
  expect(parsePeriod(periodLabel(period))).toEqual(period);
});

test.each(["", "27", "2027-13", "2027-1", "2027-01-27", "../2027"])("%p is no period", (label) => {
  expect(parsePeriod(label)).toBeUndefined();
});
