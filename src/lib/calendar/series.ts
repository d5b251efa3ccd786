import { todayOn } from "../dates";
import { ok } from "../result";
import type { Services } from "../store/store";
import { editOn, patchFor, type Edit } from "./edit";
import { writableOf, type Calendar, type CalendarEvent, type DayRange } from "./event";
import { haveSameHours } from "./form";
import type { CalendarGateway } from "./gateway";
import { retime } from "./retime";
import { covering, linkOf, newTag, searchRange, withTag } from "./tag";
import { createWrites, removals, type PlannedWrite } from "./writes";

/** A system series, as far as it lies in `range`. */
export type Series = {
  id: string;
  range: DayRange;
  /** Those that its rule gives. */
  occurrences: CalendarEvent[];
  /** Changed occurrences, which Android stores as events of their own. */
  exceptions: CalendarEvent[];
  /** Occurrences that were written anew as single events, and share the series' tag. */
  linked: CalendarEvent[];
};

/** Plans for an event that belongs to a system series, or was taken out of one. */
export function createSeriesPlans(
  gateway: CalendarGateway,
  { clock, newId }: Pick<Services, "clock" | "newId">,
) {
  /** Any occurrence that the rule gives, since those hold the series' own notes and tag. */
  async function regularOf(event: CalendarEvent, calendars: readonly Calendar[]) {
    const [seriesId, link] = [event.series?.id, linkOf(event)];
    if (seriesId === event.id) return event;
    const filter = event.series ? { seriesId } : { tagId: link?.id };
    if ((filter.seriesId ?? filter.tagId) === undefined) return undefined;
    const found = await gateway.events(writableOf(calendars), searchRange(link ?? event), filter);
    for (const candidate of new Map(found.map((other) => [other.id, other])).values()) {
      const other = await gateway.find(calendars, candidate);
      if (other?.series?.id === candidate.id) return other;
    }
    return undefined;
  }

  async function read(event: CalendarEvent, calendars: readonly Calendar[]) {
    const regular = await regularOf(event, calendars);
    const id = event.series?.id ?? regular?.id;
    if (id === undefined) return undefined;
    const link = linkOf(regular ?? event);
    const range = searchRange(covering(link ?? event, [event.firstDay, todayOn(clock)]));
    const searched = writableOf(calendars).filter((one) => link || one.id === event.calendarId);
    const found = await gateway.events(searched, range, { seriesId: id, tagId: link?.id });
    const others = found.filter((other) => other.id !== id);
    return {
      id,
      range,
      occurrences: found.filter((other) => other.id === id),
      exceptions: others.filter((other) => other.series?.id === id),
      linked: others.filter((other) => !other.series),
    } satisfies Series;
  }

  return {
    read,

    async editOne(event: CalendarEvent, edit: Edit, calendars: Calendar[]) {
      const writes = createWrites(gateway, calendars);
      const date = edit.after.startDay;
      const patch = patchFor(event, edit, event.tag, clock.zone());
      const needsLink = event.series ? !gateway.canUpdate(event, patch) : date !== event.firstDay;
      const regular = needsLink ? await regularOf(event, calendars) : undefined;
      if (!regular) return [{ date, run: () => writes.change(event, patch) }];

      // The series' tag has to cover the day, or "all" would not find the event from there.
      const link = covering(linkOf(regular) ?? newTag(newId(), "series", event.firstDay), [date]);
      const tagSeries =
        link === regular.tag
          ? undefined
          : () => gateway.updateSeries(regular.id, { notes: withTag(regular.notes, link) });
      const tagged = patchFor(event, edit, link, clock.zone());
      return [{ date, run: () => writes.change(event, tagged, tagSeries) }];
    },

    editAll(event: CalendarEvent, series: Series, edit: Edit, calendars: Calendar[]) {
      const writes = createWrites(gateway, calendars);
      const date = event.firstDay;
      const [regular = event] = series.occurrences;
      const { title, notes } = patchFor(regular, edit, regular.tag, clock.zone());
      const plan: PlannedWrite[] = [];
      if (!haveSameHours(edit.before, edit.after)) {
        plan.push({ date, run: () => retime(gateway, calendars, event, series, edit) });
      }
      if (title !== undefined || notes !== undefined) {
        plan.push({ date, run: () => gateway.updateSeries(series.id, { title, notes }).then(ok) });
      }
      for (const other of [...series.exceptions, ...series.linked]) {
        const patch = patchFor(other, editOn(other, edit), other.tag, clock.zone());
        plan.push({ date: other.firstDay, run: () => writes.change(other, patch) });
      }
      return plan;
    },

    removeAll(event: CalendarEvent, series: Series, calendars: Calendar[]): PlannedWrite[] {
      const run = () => gateway.removeSeries(series.id, series.exceptions).then(ok);
      const linked = removals(series.linked, createWrites(gateway, calendars));
      return [{ date: event.firstDay, run }, ...linked];
    },
  };
}
