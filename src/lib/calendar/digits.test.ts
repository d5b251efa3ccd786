import { expect, test } from "bun:test";

import { latinDigits } from "./digits";

test.each(["arab", "arabext", "beng", "deva", "mymr", "tibt", "thai", "adlm", "mathmono"])(
  "%s digits are read",
  (numberingSystem) => {
    const format = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false });
    const written = format.format(1234567890);
    expect(written).not.toMatch(/\d/);
    expect(latinDigits(`${written}T-1Z`)).toBe("1234567890T-1Z");
  },
);
