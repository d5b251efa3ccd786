import * as fc from "fast-check";

// Few dates, so that steps meet: across a month's end, a year's end and today.
const DATES = [
  "2026-11-30",
  "2026-12-01",
  "2026-12-31",
  "2027-01-01",
  "2027-01-26",
  "2027-01-27",
  "2027-01-28",
];
const ZONES = ["Pacific/Auckland", "Pacific/Honolulu", "Europe/Berlin", "America/New_York"];

const date = fc.constantFrom(...DATES);
const words = fc.constantFrom("", "Rainy but calm", "散歩 🌧️", '"%{name}"\n<b>', "x");
// Two long bodies in a month no longer fit one key.
const body = fc.oneof(
  { weight: 4, arbitrary: words },
  { weight: 1, arbitrary: fc.constant("long") },
);
const instant = fc.integer({
  min: Date.parse("2027-01-25T00:00:00Z"),
  max: Date.parse("2027-01-30T00:00:00Z"),
});
const sticker = fc.constantFrom(null, "rain", "tea", "unknown");
const keyPart = fc.constantFrom("2026-12", "2027-01", "entries", "drafts", "pending", "@", "*");

function step(weight: number, kind: string, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) };
}

export const LONG_BODY = "\u0001".repeat(100_000);

/** What a diarist, the clock and a bad phone can do, in any order. */
export const steps = fc.array(
  fc.oneof(
    step(6, "save", {
      date,
      changes: fc.record(
        { summary: words, body, mood: fc.constantFrom(null, 1, 5) },
        { requiredKeys: [] },
      ),
    }),
    step(3, "sticker", { date, sticker }),
    step(2, "remove", { date }),
    step(2, "undo"),
    step(2, "move", { date, to: date }),
    step(2, "draft", { date }),
    step(2, "import", {
      mode: fc.constantFrom("merge", "replace"),
      records: fc.uniqueArray(fc.record({ date, body, instant }), {
        selector: (record) => record.date,
      }),
    }),
    step(1, "clock", { instant, zone: fc.constantFrom(...ZONES) }),
    step(1, "failReads", { keyPart }),
    step(1, "failWrites", { keyPart }),
    step(1, "fillDisk", { room: fc.constantFrom(0, 400, 700_000) }),
    step(3, "killSoon", { writes: fc.nat(7) }),
    step(2, "heal"),
    step(3, "restart"),
  ),
  { minLength: 5, maxLength: 40, size: "max" },
);
