import { expect, test } from "bun:test";

import * as fc from "fast-check";

import { covering, newTag, splitTag, withTag } from "./tag";

const TAG = newTag("3b241101-e2bb-4255-8caf-4136c566a962", "custom", "2027-10-06");

test("any notes come back from under a tag, less their outer whitespace", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (notes) => {
      expect(splitTag(withTag(notes, TAG))).toEqual({ notes: notes.trim(), tag: TAG });
    }),
    { seed: 1 },
  );
});

test("a tag is found after another app has written below it", () => {
  expect(splitTag(`${withTag("Alto", TAG)}\nRoom 4`)).toEqual({ notes: "Alto\nRoom 4", tag: TAG });
});

test("text that only resembles a tag stays in the notes", () => {
  const notes = "[diary-repeat 4136c566a962 custom 2027-02-30 2027-10-06]";
  expect(splitTag(notes)).toEqual({ notes });
});

test("a tag grows to cover new days, and is otherwise left as it is", () => {
  const wide = covering(TAG, ["2028-01-01", "2027-01-01"]);
  expect(wide).toMatchObject({ firstDay: "2027-01-01", lastDay: "2028-01-01" });
  expect(covering(wide, ["2027-06-01"])).toBe(wide);
});
