import type { CalendarEvent } from "./event";
import { haveSameHours, spanOf, startingAt, type EventForm } from "./form";
import type { Change } from "./gateway";
import { withTag, type Tag } from "./tag";

export type Scope = "one" | "all";

export type Edit = { before: EventForm; after: EventForm };

/**
 * Which occurrences an edit can go to. `single`: there are no others. `replace`: the repeat itself
 * is new. `dates`: the list of custom dates is, and that belongs to all of them.
 */
export type Reach = "single" | "either" | "one" | "dates" | "replace";

export function reachOf(event: CalendarEvent, { before, after }: Edit): Reach {
  if (!event.series && !event.tag) return "single";
  if (after.repeat !== before.repeat) return "replace";
  const keepsDay = after.startDay === before.startDay;
  if (event.series) {
    // A series' own times and calendar cannot be changed without losing parts of its rule.
    const isTextOnly =
      keepsDay && haveSameHours(before, after) && after.calendarId === before.calendarId;
    return isTextOnly && event.series.id !== undefined ? "either" : "one";
  }
  if (changesDates({ before, after })) return "dates";
  return keepsDay ? "either" : "one";
}

export function changesNothing({ before, after }: Edit): boolean {
  const fields = ["title", "notes", "calendarId", "startDay", "repeat"] as const;
  return (
    fields.every((field) => before[field] === after[field]) &&
    haveSameHours(before, after) &&
    !changesDates({ before, after })
  );
}

/** Only what the user changed, so that `target` keeps whatever else it has come to hold. */
export function changeFor(
  target: CalendarEvent,
  { before, after }: Edit,
  tag: Tag | undefined,
  zone: string,
): Change {
  const isEdited = (field: keyof EventForm) => after[field] !== before[field];
  const isRetagged = withTag("", tag) !== withTag("", target.tag);
  const change: Change = {};
  if (isEdited("title")) change.title = after.title;
  if (isEdited("notes") || isRetagged) {
    change.notes = withTag(isEdited("notes") ? after.notes : target.notes, tag);
  }
  if (isEdited("calendarId") && after.calendarId !== target.calendarId) {
    change.calendarId = after.calendarId;
  }
  if (isEdited("startDay") || !haveSameHours(before, after)) change.span = spanOf(after, zone);
  return change;
}

/** The same edit for another event of the repeat, which stays on its own day. */
export function editOn(other: CalendarEvent, { before, after }: Edit): Edit {
  return {
    before: { ...before, ...startingAt(before, other.firstDay) },
    after: { ...after, ...startingAt(after, other.firstDay) },
  };
}

function changesDates({ before, after }: Edit): boolean {
  return after.repeat === "custom" && after.dates.join() !== before.dates.join();
}
