import { expect, test } from "bun:test";

import { patchFor, changesNothing, reachOf } from "./edit";
import { blankForm, spanOf } from "./form";
import { newTag } from "./tag";

const FORM = blankForm("1", "2027-10-13", { date: "2027-01-27", time: "12:00" });
const EVENT = { ...spanOf(FORM, "utc"), id: "7", calendarId: "1", title: "", notes: "" };
const KINDS = {
  single: {},
  series: { series: { id: "7", frequency: "weekly" } },
  detached: { series: { id: undefined, frequency: "other" } },
  linked: { tag: newTag("4136c566a962", "series", FORM.startDay) },
  tagged: { tag: newTag("4136c566a962", "custom", FORM.startDay) },
};

test.each([
  ["single", { repeat: "daily" }, "single"],
  ["series", { title: "Band" }, "either"],
  ["series", { endTime: "11:00" }, "one"],
  ["series", { startTime: "10:00", endTime: "11:00" }, "either"],
  ["series", { allDay: true }, "one"],
  ["linked", { title: "Band" }, "either"],
  ["linked", { startTime: "10:00", endTime: "11:00" }, "one"],
  ["series", { calendarId: "2" }, "one"],
  ["series", { repeat: "daily" }, "replace"],
  ["detached", { title: "Band" }, "one"],
  ["tagged", { endTime: "11:00", calendarId: "2" }, "either"],
  ["tagged", { startDay: "2027-10-12" }, "one"],
  ["tagged", { dates: ["2027-10-20"] }, "dates"],
])("an edit of a %s event with %j reaches: %s", (kind, values, reach) => {
  const before = { ...FORM, repeat: kind === "tagged" ? "custom" : "weekly" };
  const edit = { before, after: { ...before, ...values } };
  expect(reachOf({ ...EVENT, ...KINDS[kind] }, edit, false)).toBe(reach);
  expect(changesNothing(edit)).toBe(false);
});

test("only the edited fields are written", () => {
  const edit = { before: FORM, after: { ...FORM, title: "Band" } };
  expect(patchFor(EVENT, edit, undefined, "utc")).toEqual({ title: "Band" });
});

test("the hidden times of an all-day event are no change", () => {
  const before = { ...FORM, allDay: true };
  expect(changesNothing({ before, after: { ...before, endTime: "11:00" } })).toBe(true);
});
