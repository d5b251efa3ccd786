import { faker } from "@faker-js/faker/locale/en";

import { addDays, type Day } from "@/lib/dates";
import { revise, type Entry } from "@/lib/records/entry";
import { BLANK, STEPS, type Fields } from "@/lib/records/fields";

import { LINES } from "./lines";

const VOCABULARY = 14_000;
const COMMON = "the and I to a of was in it we with that for at on my had but so then".split(" ");

type Options = {
  days: number;
  /** `lines`: a line and mostly a sticker. `full`: also a body of about 2,000 characters. */
  kind: "lines" | "full";
  last?: Day;
  seed?: number;
};

export function entryOf(date: Day, fields: Partial<Fields>): Entry {
  const now = Date.parse(`${date}T20:00:00Z`);
  const entry = revise(undefined, { ...BLANK, ...fields }, { date, now, newId: () => idFor(date) });
  if (!entry) throw new Error(`An entry for ${date} needs some content`);
  return entry;
}

/** A made-up diary with an entry for every day. The same options give the same diary. */
export function sampleEntries({ days, kind, last = "2027-01-26", seed = 1 }: Options): Entry[] {
  faker.seed(seed);
  const words = kind === "full" ? vocabulary() : [];
  return Array.from({ length: days }, (_, index) => {
    const [stickerId, summary] = faker.helpers.arrayElement(LINES);
    const line = { summary, stickerId: faker.datatype.boolean(0.8) ? stickerId : null };
    return entryOf(
      addDays(last, index + 1 - days),
      kind === "lines"
        ? line
        : {
            ...line,
            body: prose(words, faker.number.int({ min: 100, max: 600 })),
            mood: faker.helpers.arrayElement(STEPS),
            energy: faker.helpers.arrayElement(STEPS),
            focus: faker.helpers.arrayElement(STEPS),
            gratitude: [prose(words, 4), prose(words, 6)],
            reflection: prose(words, 15),
          },
    );
  });
}

function idFor(date: Day): string {
  return `00000000-0000-4000-8000-0000${date.replaceAll("-", "")}`;
}

function vocabulary(): string[] {
  const words = new Set(COMMON);
  while (words.size < VOCABULARY) {
    words.add(faker.word.sample() + faker.helpers.arrayElement(["", "", "s", "ed", "ing", "ly"]));
  }
  return [...words];
}

// Word frequencies fall off as in real writing: the nth word is about 1/n as common as the first.
function prose(words: readonly string[], count: number): string {
  const text = Array.from({ length: count }, (_, index) => {
    const word = words[Math.floor(words.length ** faker.number.float()) - 1];
    return index % 14 === 13 ? `${word}. It’s` : word;
  });
  return `Today ${text.join(" ")}.`;
}
