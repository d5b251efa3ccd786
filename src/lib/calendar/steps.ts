import type { Day } from "../dates";
import { fail, ok, type Result } from "../result";
import type { Calendar, CalendarEvent, EventRef } from "./event";
import type { CalendarGateway, Change, Content } from "./gateway";
import { withTag } from "./tag";

/** Why nothing was written. */
export type Problem = "failed" | "noAccess" | "gone" | "readOnly" | "guests" | "stays";

/** The calendar has no transactions, so a write can succeed in part. */
export type Report = {
  written: Day[];
  missed: Day[];
  /** An event was written anew, and the old one could not be removed. */
  doubled: boolean;
};

export type Outcome = Result<Report, Problem>;

export type Step = { date: Day; run: () => Promise<Result<unknown, Problem>> };

/** If the first step fails, nothing has changed. After it, each of the others is tried. */
export async function runSteps(steps: readonly Step[]): Promise<Outcome> {
  const report: Report = { written: [], missed: [], doubled: false };
  for (const { date, run } of steps) {
    const result = await run().catch(() => fail("failed"));
    if (!result.ok && report.written.length === 0) return result;
    report[result.ok ? "written" : "missed"].push(date);
    if (result.ok && result.value === "doubled") report.doubled = true;
  }
  return ok(report);
}

/** Single writes, each safe for the other occurrences. */
export function createWrites(gateway: CalendarGateway, calendars: readonly Calendar[]) {
  let latest: EventRef | undefined;

  function isStuck(event: CalendarEvent): boolean {
    const calendar = calendars.find(({ id }) => id === event.calendarId);
    return event.series !== undefined && !(calendar && gateway.canRemoveOccurrence(calendar));
  }

  async function create(content: Content, like = latest) {
    const id = await gateway.create(content, like);
    latest = { ...content.span, id, calendarId: content.calendarId };
    return ok(undefined);
  }

  /** The new event comes first, so that a failure can leave two but never none. */
  async function replace(
    event: CalendarEvent,
    content: Content,
    removeOld: () => Promise<boolean>,
  ) {
    // The guests would be told that it is cancelled, and would not be on the new event.
    if (await gateway.hasGuests(event)) return fail("guests");
    await create(content, event);
    return ok((await removeOld().catch(() => false)) ? undefined : "doubled");
  }

  return {
    /** The new event takes its alarms and location from the one written before it. */
    create: (content: Content) => create(content),

    async change(event: CalendarEvent, change: Change) {
      const { calendarId, title, notes, tag } = event;
      const content = { calendarId, title, notes: withTag(notes, tag), span: event, ...change };
      const isEmpty = Object.keys(change).length === 0;
      if (!isEmpty && !gateway.canUpdate(event, change)) {
        return isStuck(event)
          ? fail("stays")
          : replace(event, content, () => gateway.remove(event));
      }
      const id = isEmpty ? event.id : await gateway.update(event, change);
      latest = { ...content.span, id, calendarId: content.calendarId };
      return ok(undefined);
    },

    replaceSeries: (event: CalendarEvent, content: Content) =>
      replace(event, content, () => gateway.removeSeries(event).then(() => true)),

    async remove(event: CalendarEvent) {
      return !isStuck(event) && (await gateway.remove(event)) ? ok(undefined) : fail("stays");
    },
  };
}
