import { fail, ok, type Result } from "../result";
import type { Services } from "../store/store";
import type { Edit, Scope } from "./edit";
import type { Calendar, CalendarEvent, EventRef } from "./event";
import { formOf, type EventForm } from "./form";
import type { CalendarGateway } from "./gateway";
import { createPlans } from "./plans";
import { runSteps, type Outcome, type Problem, type Step } from "./steps";

export type Opened = {
  calendars: Calendar[];
  existing?: { event: CalendarEvent; form: EventForm };
};

/** Everything the editor does. Each action reads the event afresh, and none rejects. */
export function createEvents(
  gateway: CalendarGateway,
  services: Pick<Services, "clock" | "newId">,
) {
  const plans = createPlans(gateway, services);

  async function withAccess<Value>(
    run: (calendars: Calendar[]) => Promise<Result<Value, Problem>>,
  ): Promise<Result<Value, Problem>> {
    try {
      if ((await gateway.permission()) !== "granted") return fail("noAccess");
      return await run(await gateway.calendars());
    } catch {
      return fail("failed");
    }
  }

  function withEvent(
    ref: EventRef,
    plan: (event: CalendarEvent, calendars: Calendar[]) => Promise<Step[]>,
  ): Promise<Outcome> {
    return withAccess(async (calendars) => {
      const event = await gateway.find(calendars, ref);
      if (!event) return fail("gone");
      if (!isWritable(calendars, event.calendarId)) return fail("readOnly");
      return runSteps(await plan(event, calendars));
    });
  }

  return {
    separateDays: plans.separateDays,

    open(ref?: EventRef): Promise<Result<Opened, Problem>> {
      return withAccess<Opened>(async (calendars) => {
        if (!ref) return ok({ calendars });
        const event = await gateway.find(calendars, ref);
        if (!event) return fail("gone");
        const others = event.tag?.repeat === "custom" ? await plans.othersOf(event, calendars) : [];
        const dates = [...new Set(others.map(({ firstDay }) => firstDay))];
        return ok({
          calendars,
          existing: { event, form: formOf(event, dates, services.clock.zone()) },
        });
      });
    },

    create(form: EventForm): Promise<Outcome> {
      return withAccess(async (calendars) => {
        if (!isWritable(calendars, form.calendarId)) return fail("readOnly");
        return runSteps(plans.create(form, calendars));
      });
    },

    /** A changed repeat always replaces all the occurrences. */
    update(ref: EventRef, edit: Edit, scope: Scope): Promise<Outcome> {
      return withEvent(ref, (event, calendars) => plans.update(event, edit, scope, calendars));
    },

    remove(ref: EventRef, scope: Scope): Promise<Outcome> {
      return withEvent(ref, (event, calendars) => plans.remove(event, scope, calendars));
    },
  };
}

function isWritable(calendars: readonly Calendar[], calendarId: string): boolean {
  return calendars.some(({ id, writable }) => id === calendarId && writable);
}
