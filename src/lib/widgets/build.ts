import type { CalendarEvent } from "../calendar/event";
import { addDays, instantAt, monthOf, stampOf, wallClock, type Day } from "../dates";
import { createFormat, type Format, type Region } from "../i18n/format";
import { translatorFor, type Translate } from "../i18n/translate";
import { headline } from "../records/entry";
import { entryOn } from "../records/months";
import type { Task } from "../records/task";
import { stickerTilt } from "../stickers/art";
import { isSticker } from "../stickers/catalogue";
import { emojiOf } from "../stickers/emoji";
import { spokenSticker, stickerName } from "../stickers/label";
import { damagedIn } from "../store/damage";
import type { State } from "../store/store";
import { openTasksOn } from "../tasks/lists";
import { firstDate } from "../tasks/repeats";
import { excerpt, LINE_LIMIT } from "../text";
import { UNKNOWN_STICKER, type WidgetKind } from "./kinds";
import { blankFrame, spoken, type Frame, type WidgetSnapshot, type Texts } from "./snapshot";

const DAYS_AHEAD = 14;
/** A very full calendar ends the snapshot sooner, so that it stays one small stored value. */
const FRAME_LIMIT = 150;
const EVENT_COUNT = 3;
const TASK_COUNT = 4;

export type Sources = {
  state: Pick<State, "status" | "data" | "damage">;
  /** The events are in order. */
  calendar: {
    access: "unknown" | "granted" | "missing" | "unavailable";
    events: readonly CalendarEvent[];
  };
  now: number;
  zone: string;
  region: Region;
  /** With the lock on, the snapshot holds nothing of the entries. */
  isLockOn: boolean;
  /** Supplies the line of a month that did not load. */
  previous?: WidgetSnapshot;
};

/** The sources, with the day that a frame is for and the language to write it in. */
type DayContext = Sources & { date: Day; spokenDate: string; t: Translate; format: Format };

/**
 * Everything the widgets will show until the app next runs: a frame for now, for each midnight
 * and for the end of each event on show, and a last one that asks for the app to be opened.
 */
export function buildSnapshot(sources: Sources): WidgetSnapshot {
  const { state, calendar, now, zone, region } = sources;
  const t = translatorFor(state.data.settings.language);
  const format = createFormat(state.data.settings.language, region);
  const events = calendar.access === "granted" ? calendar.events : [];
  const frames: Frame[] = [];
  let from = now;
  let { date } = wallClock(now, zone);

  for (let day = 0; day < DAYS_AHEAD && frames.length < FRAME_LIMIT; day++) {
    const context = { ...sources, date, spokenDate: format.day(date, "long"), t, format };
    const daily = {
      date,
      dateLabel: format.day(date, "short"),
      ...(sources.isLockOn ? lockedDiaryOf(context) : diaryOf(context)),
      ...tasksOf(context),
    };
    date = addDays(date, 1);
    const midnight = instantAt(date, "00:00", zone);

    while (from < midnight && frames.length < FRAME_LIMIT) {
      const next = events.filter(({ end }) => end > from).slice(0, EVENT_COUNT);
      frames.push({ from, ...daily, ...calendarOf(context, next) });
      from = Math.min(midnight, ...next.map(({ end }) => end));
    }
  }
  return { updatedAt: stampOf(now), frames: [...frames, blankFrame(t, from)] };
}

type DiaryPart = Pick<
  Frame,
  "todaySummary" | "stickerId" | "stickerEmoji" | "stickerTilt" | "diary"
>;

function lockedDiaryOf(context: DayContext): DiaryPart {
  const diary = textsFor(context, "diary", context.t("widgets.diaryLocked"), []);
  return { todaySummary: "", stickerId: null, stickerEmoji: null, stickerTilt: 0, diary };
}

function diaryOf(context: DayContext): DiaryPart {
  const { state, previous, date, t } = context;
  const entry = entryOn(state.data.entries, date);
  const isDamaged = damagedIn(state.damage, "entries").includes(monthOf(date));
  const kept =
    !entry && isDamaged ? previous?.frames.find((frame) => frame.date === date) : undefined;
  const line = entry ? headline(entry) : (kept?.todaySummary ?? "");
  const id = (entry ?? kept)?.stickerId ?? null;
  const sticker = id === null ? "" : spokenSticker(t, id);

  function message(): string {
    if (line !== "") return "";
    if (id !== null) return stickerName(t, id);
    if (entry) return t("widgets.diaryWordless");
    return t(isDamaged || state.status !== "ready" ? "widgets.notLoaded" : "widgets.diaryEmpty");
  }

  return {
    todaySummary: line,
    stickerId: id === null || isSticker(id) ? id : UNKNOWN_STICKER,
    stickerEmoji: emojiOf(id ?? "") ?? null,
    stickerTilt: stickerTilt(date),
    diary: textsFor(context, "diary", message(), [sticker, line]),
  };
}

function tasksOf(context: DayContext): Pick<Frame, "topTasks" | "tasks"> {
  const { state, date, t } = context;
  const topTasks = openTasksOn(state.data.tasks, date)
    .slice(0, TASK_COUNT)
    .map((task) => ({ title: task.title, time: timeOf(context, task) }));
  const isLoaded = state.status === "ready" && damagedIn(state.damage, "tasks").length === 0;
  const message =
    topTasks.length > 0 ? "" : t(isLoaded ? "widgets.tasksEmpty" : "widgets.notLoaded");
  const rows = topTasks.flatMap(({ title, time }) => [title, time]);
  return { topTasks, tasks: textsFor(context, "tasks", message, rows) };
}

function timeOf({ date, t, format }: DayContext, task: Task): string {
  const dueDate = firstDate(task);
  if (dueDate !== null && dueDate < date) return t("widgets.overdue");
  if (dueDate !== null && dueDate > date) return format.day(dueDate, "short");
  return task.time === null ? "" : format.time(task.time);
}

const NO_EVENTS = {
  granted: "widgets.calendarEmpty",
  missing: "widgets.calendarAccess",
  unknown: "widgets.notLoaded",
  unavailable: "widgets.notLoaded",
} as const;

function calendarOf(
  context: DayContext,
  events: readonly CalendarEvent[],
): Pick<Frame, "nextEvents" | "needsCalendarAccess" | "calendar"> {
  const { calendar, t } = context;
  const nextEvents = events.map((event) => ({
    title: excerpt(event.title, LINE_LIMIT) || t("calendar.untitled"),
    start: startOf(context, event),
    color: event.color,
  }));
  const message = events.length > 0 ? "" : t(NO_EVENTS[calendar.access]);
  const rows = nextEvents.flatMap(({ title, start }) => [title, start]);
  return {
    nextEvents,
    needsCalendarAccess: calendar.access === "missing",
    calendar: textsFor(context, "calendar", message, rows),
  };
}

function startOf({ date, zone, t, format }: DayContext, event: CalendarEvent): string {
  const { firstDay, allDay, start } = event;
  if (allDay) return firstDay > date ? format.day(firstDay, "short") : t("calendar.allDay");
  if (firstDay < date) return t("widgets.now");
  const time = format.time(wallClock(start, zone).time);
  return firstDay > date ? `${format.day(firstDay, "short")} ${time}` : time;
}

function textsFor(
  { t, spokenDate }: DayContext,
  kind: WidgetKind,
  message: string,
  content: string[],
): Texts {
  const title = t(`widgets.${kind}`);
  return { title, message, spoken: spoken([title, spokenDate, spoken(content) || message]) };
}
