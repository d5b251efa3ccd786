import { expect, test } from "bun:test";

import * as fc from "fast-check";
import * as v from "valibot";

import { entryOf } from "../../../scripts/samples/entries";
import { taskOf } from "../../../scripts/samples/tasks";
import { inOrder } from "../calendar/event";
import { wallClock } from "../dates";
import { LANGUAGES } from "../i18n/languages";
import { groupByMonth } from "../records/months";
import { defaultSettings } from "../records/settings";
import { groupByPage } from "../records/task-pages";
import { emptyData } from "../store/data";
import { buildSnapshot } from "./build";
import { frameAt, SnapshotSchema } from "./snapshot";

const NOON = "2027-01-27T12:00:00Z";
const MINUTE = 60_000;
const RAINY = entryOf("2027-01-27", { summary: "Rainy but calm", stickerId: "rain" });

function build({
  entries = [],
  tasks = [],
  events = [],
  access = "granted",
  language = "en",
  damage = {},
  status = "ready",
  now = NOON,
  zone = "Europe/London",
  uses24Hours = true,
  previous = undefined,
  isLockOn = false,
} = {}) {
  const data = {
    ...emptyData(defaultSettings(language)),
    entries: groupByMonth(entries),
    tasks: groupByPage(
      tasks.map((task, order) => taskOf({ id: `t${order}`, order, list: "today", ...task })),
    ),
  };
  return buildSnapshot({
    state: { status, data, damage },
    calendar: { access, events: inOrder(events) },
    now: Date.parse(now),
    zone,
    region: { locales: ["en-GB"], weekStart: 1, uses24Hours },
    previous,
    isLockOn,
  });
}

function eventOf(title: string, from: string | number, to: string | number, allDay = false) {
  const [start, end] = [from, to].map((time) =>
    typeof time === "number" ? time : Date.parse(`${time}Z`),
  );
  return { title, start, end, allDay, firstDay: wallClock(start, "UTC").date, color: "#1BADF8" };
}

function at(snapshot, time = NOON) {
  return frameAt(snapshot, Date.parse(time));
}

test("today's line and sticker last until midnight and no longer", () => {
  const snapshot = build({ entries: [RAINY] });
  expect(at(snapshot, "2027-01-27T23:59:59Z")).toMatchObject({
    dateLabel: "Wed 27 Jan",
    todaySummary: "Rainy but calm",
    stickerId: "rain",
    diary: { message: "", spoken: "Diary, Wednesday 27 January, Rain sticker, Rainy but calm" },
  });
  expect(at(snapshot, "2027-01-28T00:00:00Z")).toMatchObject({
    dateLabel: "Thu 28 Jan",
    todaySummary: "",
    stickerId: null,
    diary: { message: "Nothing yet today" },
  });
});

test("an entry without a line is not called empty", () => {
  const frames = [{ body: "Long day" }, { stickerId: "tea" }, { mood: 4 }].map((fields) =>
    at(build({ entries: [entryOf("2027-01-27", fields)] })),
  );
  expect(frames.map((frame) => frame.todaySummary || frame.diary.message)).toEqual([
    "Long day",
    "Tea",
    "Today has an entry",
  ]);
});

test("the snapshot holds no more of the diary than the line on show", () => {
  const entries = [
    entryOf("2027-01-26", { summary: "private" }),
    entryOf("2027-01-27", { summary: "Shown", body: "private", reflection: "private" }),
  ];
  const snapshot = build({ entries, tasks: [{ title: "Shown", notes: "private" }] });
  expect(JSON.stringify(snapshot)).not.toContain("private");
});

test("a sticker from a newer release is the blank one", () => {
  const frame = at(build({ entries: [entryOf("2027-01-27", { stickerId: "../new" })] }));
  expect(frame).toMatchObject({ stickerId: "unknown", diary: { message: "Unknown sticker" } });
});

test("days turn at local midnight across a daylight-saving change", () => {
  const { frames } = build({ now: "2027-03-13T17:00:00Z", zone: "America/New_York" });
  expect(frames.slice(1, 3).map(({ from, date }) => [new Date(from).toISOString(), date])).toEqual([
    ["2027-03-14T05:00:00.000Z", "2027-03-14"],
    ["2027-03-15T04:00:00.000Z", "2027-03-15"],
  ]);
});

test("after two weeks the widgets ask for the app and show nothing old", () => {
  const snapshot = build({ entries: [RAINY], tasks: [{ title: "Buy stamps" }] });
  expect(at(snapshot, "2027-02-09T23:59:00Z").topTasks).toHaveLength(1);
  expect(at(snapshot, "2027-02-10T00:00:00Z")).toMatchObject({
    date: null,
    topTasks: [],
    tasks: { message: "Open the app to update this widget" },
  });
});

test("the top four open tasks are in the app's order, and later ones roll in on their day", () => {
  const snapshot = build({
    uses24Hours: false,
    tasks: [
      { title: "Done", done: true },
      { title: "Any time" },
      { title: "Evening", time: "18:00" },
      { title: "Late", dueDate: "2027-01-20", time: "09:00" },
      { title: "Fourth" },
      { title: "Fifth" },
      { title: "February", list: "future", dueDate: "2027-02-01", time: "08:00" },
    ],
  });
  expect(at(snapshot).topTasks).toEqual([
    { title: "Late", time: "Overdue" },
    { title: "Evening", time: expect.stringMatching(/^6:00\spm$/) },
    { title: "Any time", time: "" },
    { title: "Fourth", time: "" },
  ]);
  expect(at(snapshot, "2027-02-01T00:00:00Z").topTasks[1].title).toBe("February");
});

test("each event says when it is, and gives way to the next when it ends", () => {
  const snapshot = build({
    events: [
      eventOf("Over", "2027-01-27T09:00", "2027-01-27T10:00"),
      eventOf("Ferry", "2027-01-26T22:00", "2027-01-27T13:00"),
      eventOf("Market", "2027-01-27T00:00", "2027-01-28T00:00", true),
      eventOf("", "2027-01-27T19:00", "2027-01-27T21:00"),
      eventOf("Trip", "2027-01-29T00:00", "2027-01-31T00:00", true),
    ],
  });
  const rows = (time) =>
    at(snapshot, time).nextEvents.map(({ title, start }) => `${title}: ${start}`);
  expect(rows(NOON)).toEqual(["Ferry: Now", "Market: All day", "No title: 19:00"]);
  expect(rows("2027-01-27T13:00:00Z")).toEqual([
    "Market: All day",
    "No title: 19:00",
    "Trip: Fri 29 Jan",
  ]);
  expect(rows("2027-01-30T09:00:00Z")).toEqual(["Trip: All day"]);
  expect(at(snapshot, "2027-01-31T00:00:00Z").calendar.message).toBe("No upcoming events");
});

test("at any moment the frame has that day's date and its next three unfinished events", () => {
  const minutes = fc.integer({ min: 0, max: 13 * 24 * 60 });
  const spans = fc.array(fc.tuple(minutes, fc.integer({ min: 0, max: 3000 })), { maxLength: 25 });
  const zones = fc.constantFrom("Europe/Berlin", "America/Havana", "Pacific/Kiritimati");
  const now = "2027-03-08T09:00:00Z";
  fc.assert(
    fc.property(spans, minutes, zones, (spans, minute, zone) => {
      const instant = (minutes: number) => Date.parse(now) + minutes * MINUTE;
      const events = spans.map(([start, length], index) =>
        eventOf(`e${index}`, instant(start), instant(start + length)),
      );
      const frame = frameAt(build({ events, zone, now }), instant(minute));
      const unfinished = inOrder(events).filter(({ end }) => end > instant(minute));
      expect(frame.date).toBe(wallClock(instant(minute), zone).date);
      expect(frame.nextEvents.map(({ title }) => title)).toEqual(
        unfinished.slice(0, 3).map(({ title }) => title),
      );
    }),
    { seed: 7, numRuns: 40 },
  );
});

test("a crowded calendar with huge titles ends the snapshot early and keeps it under 2 MB", () => {
  const events = Array.from({ length: 2000 }, (_, index) => {
    const start = Date.parse(NOON) + index * 5 * MINUTE;
    return eventOf("予".repeat(5000), start, start + MINUTE);
  });
  const tasks = Array.from({ length: 4 }, () => ({ title: "🌧".repeat(200) }));
  const snapshot = build({ events, tasks });
  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(2_000_000);
  expect(at(snapshot, "2027-01-29T12:00:00Z").calendar.message).toBe(
    "Open the app to update this widget",
  );
});

test("missing permission is a prompt, and a calendar that was not read is not called empty", () => {
  const events = [eventOf("Choir", "2027-01-27T19:00", "2027-01-27T21:00")];
  expect(at(build({ access: "missing", events }))).toMatchObject({
    needsCalendarAccess: true,
    nextEvents: [],
    calendar: { message: "Tap to allow calendar access" },
  });
  expect(at(build({ access: "unknown" })).calendar.message).toStartWith("Couldn’t be read");
});

test("a month that did not load keeps its published line, for that day only", () => {
  const previous = build({ entries: [RAINY] });
  const damage = { "entries/2027-01": "unreadable" };
  expect(at(build({ damage, previous }))).toMatchObject({
    todaySummary: "Rainy but calm",
    stickerId: "rain",
  });

  const tomorrow = "2027-01-28T12:00:00Z";
  expect(at(build({ damage, previous, now: tomorrow }), tomorrow)).toMatchObject({
    todaySummary: "",
    diary: { message: expect.stringContaining("Couldn’t be read") },
  });
  expect(at(build({ damage: { "entries/2026-05": "corrupt" }, previous })).todaySummary).toBe("");
});

test("tasks that did not load are not called none", () => {
  for (const harm of [{ damage: { "tasks/0": "corrupt" } }, { status: "failed" }]) {
    expect(at(build(harm)).tasks.message).toStartWith("Couldn’t be read");
  }
});

test.each(LANGUAGES)("in %s the snapshot has the stored shape and every word", (language) => {
  const snapshot = build({ language, entries: [RAINY], access: "missing" });
  expect(v.parse(SnapshotSchema, JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
  expect(JSON.stringify(snapshot)).not.toMatch(/\[missing|undefined|%\{/);
});

test("an emoji sticker carries its emoji, and an id that only looks like one is the blank sticker", () => {
  const frameWith = (stickerId) => at(build({ entries: [{ ...RAINY, stickerId }] }));
  expect(frameWith("emoji:👩🏽‍🚀")).toMatchObject({ stickerId: "emoji:👩🏽‍🚀", stickerEmoji: "👩🏽‍🚀" });
  expect(frameWith("rain").stickerEmoji).toBeNull();
  expect(frameWith("emoji:secret")).toMatchObject({ stickerId: "unknown", stickerEmoji: null });
});

test("a snapshot stored by 0.1.0, which has no emoji field, is still read", () => {
  const snapshot = build({ entries: [RAINY] });
  const frames = snapshot.frames.map(({ stickerEmoji: _, ...frame }) => frame);
  expect(v.parse(SnapshotSchema, { ...snapshot, frames })).toEqual(snapshot);
});

test("with the lock on, a snapshot is the same whatever the diary holds or held", () => {
  const blank = build({ isLockOn: true });
  const previous = build({ entries: [RAINY] });
  expect(at(blank)).toMatchObject({ dateLabel: "Wed 27 Jan", diary: { message: "Locked" } });
  expect(build({ isLockOn: true, entries: [RAINY] })).toEqual(blank);
  expect(build({ isLockOn: true, previous, damage: { "entries/2027-01": "corrupt" } })).toEqual(
    blank,
  );
});
