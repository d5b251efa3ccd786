import { expect, test } from "bun:test";

import * as v from "valibot";

import { sampleEntries } from "../../../scripts/samples/entries";
import { EntrySchema } from "./entry";
import { isUsualEntry } from "./usual-entry";

const ODD = [undefined, null, "", "x".repeat(201), 0, 3, 6, [], [1], ["a"], {}, "full", "oneLine"];
const TIMES = ["2027-02-30", "2027-01-27", "2027-01-27T10:00:00+01:00", "2027-01-27T25:00:00.000Z"];

test("the quick check passes what the app writes, and nothing that the schema would refuse or change", () => {
  for (const entry of ["lines", "full"].flatMap((kind) => sampleEntries({ days: 5, kind }))) {
    expect(isUsualEntry(entry)).toBe(true);
    for (const name of Object.keys(EntrySchema.entries)) {
      const passed = [...ODD, ...TIMES]
        .map((value) => ({ ...entry, [name]: value }))
        .filter(isUsualEntry);
      for (const record of passed) expect(v.parse(EntrySchema, record)).toEqual(record);
    }
  }
});
