import { addDays, todayOn, type Day } from "../dates";
import { ok } from "../result";
import type { Services } from "../store/store";
import { changeFor, editOn, type Edit, type Scope } from "./edit";
import { FREQUENCIES, type Calendar, type CalendarEvent } from "./event";
import { spanOf, startingAt, type EventForm } from "./form";
import type { CalendarGateway, Content } from "./gateway";
import { repeatDays } from "./repeat";
import { createWrites, type Step } from "./steps";
import { covering, newTag, withTag, type Tag } from "./tag";

// How far outside its tag's days an event is still found, after another app has moved it.
const STRAY_DAYS = 92;

/** Turns what the user asked for into steps. A plan only reads; additions come before removals. */
export function createPlans(
  gateway: CalendarGateway,
  { clock, newId }: Pick<Services, "clock" | "newId">,
) {
  /** The other events that carry this one's tag. */
  async function othersOf(event: CalendarEvent, calendars: readonly Calendar[]) {
    const { tag, series, key } = event;
    if (!tag || series) return [];
    const nearby = await gateway.events(
      calendars.filter(({ writable }) => writable),
      { firstDay: addDays(tag.firstDay, -STRAY_DAYS), lastDay: addDays(tag.lastDay, STRAY_DAYS) },
    );
    return nearby.filter((other) => other.tag?.id === tag.id && other.key !== key && !other.series);
  }

  /** The further days on which the form's repeat becomes an event of its own. */
  function separateDays(
    form: Pick<EventForm, "repeat" | "dates" | "startDay" | "allDay" | "calendarId">,
    calendars: readonly Calendar[],
  ): Day[] {
    if (form.repeat === "custom") return form.dates.filter((date) => date !== form.startDay);
    const frequency = frequencyOf(form);
    const calendar = calendars.find(({ id }) => id === form.calendarId);
    if (!frequency || !calendar || gateway.canRepeat(calendar, form.allDay)) return [];
    return repeatDays(form.startDay, frequency, todayOn(clock));
  }

  function contentOn(date: Day, form: EventForm, tag: Tag | undefined): Content {
    const span = spanOf(startingAt(form, date), clock.zone());
    return {
      calendarId: form.calendarId,
      title: form.title,
      notes: withTag(form.notes, tag),
      span,
    };
  }

  /** A form with a repeat that is new: its first event, and the steps for any others. */
  function layOut(form: EventForm, calendars: Calendar[], writes: Writes) {
    const days = separateDays(form, calendars);
    const tag =
      days.length > 0
        ? covering(newTag(newId(), frequencyOf(form) ?? "custom", form.startDay), days)
        : undefined;
    const frequency = tag ? undefined : frequencyOf(form);
    const first = { ...contentOn(form.startDay, form, tag), ...(frequency && { frequency }) };
    return { tag, first, copies: copiesOn(days, form, tag, writes) };
  }

  function copiesOn(days: Day[], form: EventForm, tag: Tag | undefined, writes: Writes): Step[] {
    return days.map((date) => ({ date, run: () => writes.create(contentOn(date, form, tag)) }));
  }

  async function newRepeat(event: CalendarEvent, edit: Edit, calendars: Calendar[]) {
    const writes = createWrites(gateway, calendars);
    const { tag, first, copies } = layOut(edit.after, calendars, writes);
    const { span, frequency } = first;
    const change = {
      ...changeFor(event, edit, tag, clock.zone()),
      ...(frequency && { span, frequency }),
    };
    const run = () =>
      event.series ? writes.replaceSeries(event, first) : writes.change(event, change);
    const others = await othersOf(event, calendars);
    return [{ date: edit.after.startDay, run }, ...copies, ...removals(others, writes)];
  }

  async function sameRepeat(event: CalendarEvent, edit: Edit, scope: Scope, calendars: Calendar[]) {
    const { before, after } = edit;
    const writes = createWrites(gateway, calendars);
    const dates = scope === "all" && after.repeat === "custom" ? after.dates : before.dates;
    const tag = event.tag && covering(event.tag, [after.startDay, ...dates]);
    const change = changeFor(event, edit, tag, clock.zone());
    if (event.series && scope === "all") {
      return [{ date: event.firstDay, run: () => gateway.updateSeries(event, change).then(ok) }];
    }
    const own = { date: after.startDay, run: () => writes.change(event, change) };
    if (scope === "one" && tag === event.tag) return [own];

    // When one event leaves the tag's days, the others need the wider tag to find it again.
    const shared = scope === "all" ? edit : { before, after: before };
    const others = await othersOf(event, calendars);
    const isDropped = ({ firstDay }: CalendarEvent) =>
      before.dates.includes(firstDay) && !dates.includes(firstDay);
    const taken = [after.startDay, ...before.dates, ...others.map(({ firstDay }) => firstDay)];
    const added = dates.filter((date) => !taken.includes(date));
    const changes = others
      .filter((other) => !isDropped(other))
      .map((other) => ({
        date: other.firstDay,
        run: () => writes.change(other, changeFor(other, editOn(other, shared), tag, clock.zone())),
      }));
    const copies = copiesOn(added, after, tag, writes);
    return [own, ...copies, ...changes, ...removals(others.filter(isDropped), writes)];
  }

  return {
    othersOf,
    separateDays,

    create(form: EventForm, calendars: Calendar[]): Step[] {
      const writes = createWrites(gateway, calendars);
      const { first, copies } = layOut(form, calendars, writes);
      return [{ date: form.startDay, run: () => writes.create(first) }, ...copies];
    },

    update(event: CalendarEvent, edit: Edit, scope: Scope, calendars: Calendar[]): Promise<Step[]> {
      return edit.after.repeat === edit.before.repeat
        ? sameRepeat(event, edit, scope, calendars)
        : newRepeat(event, edit, calendars);
    },

    async remove(event: CalendarEvent, scope: Scope, calendars: Calendar[]): Promise<Step[]> {
      if (event.series && scope === "all") {
        return [{ date: event.firstDay, run: () => gateway.removeSeries(event).then(ok) }];
      }
      const others = scope === "all" ? await othersOf(event, calendars) : [];
      return removals([event, ...others], createWrites(gateway, calendars));
    },
  };
}

type Writes = ReturnType<typeof createWrites>;

function removals(events: readonly CalendarEvent[], writes: Writes): Step[] {
  return events.map((event) => ({ date: event.firstDay, run: () => writes.remove(event) }));
}

function frequencyOf({ repeat }: Pick<EventForm, "repeat">) {
  return FREQUENCIES.find((frequency) => frequency === repeat);
}
