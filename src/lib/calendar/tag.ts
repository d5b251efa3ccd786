import { isDay, type Day } from "../dates";
import { FREQUENCIES, type DayRange, type Frequency } from "./event";

/** Marks separate events as one repeat. Its days say where to look for the others. */
export type Tag = DayRange & { id: string; repeat: Frequency | "custom" };

// Another calendar app may add text after the tag, so it is looked for anywhere.
const TAG = /\s*\[diary-repeat ([0-9a-f]{12}) ([a-z]+) (\S{10}) (\S{10})\]/;

export function splitTag(text: string): { notes: string; tag?: Tag } {
  const [found, id = "", word, firstDay = "", lastDay = ""] = TAG.exec(text) ?? [];
  const repeat = word === "custom" ? word : FREQUENCIES.find((known) => known === word);
  if (!found || !repeat || !isDay(firstDay) || !isDay(lastDay)) return { notes: text };
  return { notes: text.replace(found, "").trim(), tag: { id, repeat, firstDay, lastDay } };
}

export function withTag(notes: string, tag: Tag | undefined): string {
  if (!tag) return notes;
  return `${notes}\n\n[diary-repeat ${tag.id} ${tag.repeat} ${tag.firstDay} ${tag.lastDay}]`.trim();
}

export function newTag(uuid: string, repeat: Tag["repeat"], day: Day): Tag {
  return { id: uuid.slice(-12), repeat, firstDay: day, lastDay: day };
}

/** The same object, if it already covers the days. */
export function covering(tag: Tag, days: readonly Day[]): Tag {
  const firstDay = days.reduce((a, b) => (a < b ? a : b), tag.firstDay);
  const lastDay = days.reduce((a, b) => (a > b ? a : b), tag.lastDay);
  return firstDay === tag.firstDay && lastDay === tag.lastDay ? tag : { ...tag, firstDay, lastDay };
}
