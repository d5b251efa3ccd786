import { monthOf, type Day, type Month } from "../dates";
import { unsavedFields, withDraft, type Draft } from "../records/draft";
import { headline } from "../records/entry";
import { BLANK, hasFields, hasText, isBlank, type Fields } from "../records/fields";
import { allEntries, entryOn, type Months } from "../records/months";
import { excerpt, excess, LINE_LIMIT } from "../text";

/** An entry, or a day as its draft has it. */
export type WrittenDay = Fields & {
  date: Day;
  /** Only on a day with a draft: what is saved beneath it. */
  saved?: Fields;
};

export type TimelineRow = Month | WrittenDay;

/** The days that the timeline shows, with their drafts, latest first. */
export function writtenDays(months: Months, drafts: Record<Day, Draft>): WrittenDay[] {
  const drafted = new Map<Day, WrittenDay>();
  for (const [date, draft] of Object.entries(drafts)) {
    const entry = entryOn(months, date);
    if (!hasFields(unsavedFields(entry, draft))) continue;
    const typed = withDraft(entry, draft);
    // A draft that has cleared the day would leave nothing to show.
    drafted.set(date, {
      ...(entry && isBlank(typed) ? entry : typed),
      date,
      saved: entry ?? BLANK,
    });
  }
  const entries = allEntries(months).reverse();
  if (drafted.size === 0) return entries;
  return [...drafted.values(), ...entries.filter(({ date }) => !drafted.has(date))].sort(
    (one, other) => (one.date < other.date ? 1 : -1),
  );
}

/** What a card shows: the line or else the first writing, and the start of whatever comes next. */
export function previewOf(day: WrittenDay): { line: string; more: string } {
  const first = (["summary", "body", "reflection"] as const).find((name) => hasText(day[name]));
  // A draft's line has no limit.
  const isTooLong = excess(day.summary, LINE_LIMIT) > 0;
  return {
    line: (isTooLong ? excerpt(day.summary, LINE_LIMIT) : headline(day)).trim(),
    more: first ? headline({ ...day, [first]: "" }) : "",
  };
}

/** What search reads of a day: its words, and those that its draft has replaced but not yet saved. */
export function searchedTextsOf(day: Omit<WrittenDay, "date">): string[] {
  // Spelt out, since the first search runs this for every day and `textsOf` would triple its time.
  const texts = day.summary === "" ? [] : [day.summary];
  if (day.body !== "") texts.push(day.body);
  if (day.gratitude.length > 0) texts.push(...day.gratitude);
  if (day.reflection !== "") texts.push(day.reflection);
  return day.saved ? [...new Set([...texts, ...searchedTextsOf(day.saved)])] : texts;
}

/** The days in the same order, with each month named before its first. */
export function underMonths(days: readonly WrittenDay[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let month: Month | undefined;
  for (const day of days) {
    if (month === undefined || !day.date.startsWith(month)) {
      month = monthOf(day.date);
      rows.push(month);
    }
    rows.push(day);
  }
  return rows;
}

/** Which row heads a month: its own heading, else that of the next month back, else the oldest. */
export function headingIndex(rows: readonly TimelineRow[], month: Month): number {
  const index = rows.findIndex((row) => typeof row === "string" && row <= month);
  return index >= 0 ? index : rows.findLastIndex((row) => typeof row === "string");
}

export function monthOfRow(row: TimelineRow): Month {
  return typeof row === "string" ? row : monthOf(row.date);
}
