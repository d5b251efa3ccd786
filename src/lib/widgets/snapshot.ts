import * as v from "valibot";

import type { Translate } from "../i18n/translate";
import type { WidgetKind } from "./kinds";

// targets/widget/Snapshot.swift decodes the same shape. Every text is ready to be shown.

const TextsSchema = v.object({
  title: v.string(),
  /** Shown when the widget has no line or rows. */
  message: v.string(),
  /** The whole widget, for a screen reader. */
  spoken: v.string(),
});

/** What the three widgets show from an instant until the next frame. */
const FrameSchema = v.object({
  from: v.number(),
  date: v.nullable(v.string()),
  dateLabel: v.string(),
  todaySummary: v.string(),
  stickerId: v.nullable(v.string()),
  /** Drawn on a blank badge. A snapshot stored by 0.1.0 lacks the field. */
  stickerEmoji: v.nullish(v.string(), null),
  stickerTilt: v.number(),
  nextEvents: v.array(v.object({ title: v.string(), start: v.string(), color: v.string() })),
  needsCalendarAccess: v.boolean(),
  topTasks: v.array(v.object({ title: v.string(), time: v.string() })),
  diary: TextsSchema,
  calendar: TextsSchema,
  tasks: TextsSchema,
});

export const SnapshotSchema = v.object({ updatedAt: v.string(), frames: v.array(FrameSchema) });

const StoredSchema = v.pipe(v.string(), v.parseJson(), SnapshotSchema);

export type Texts = v.InferOutput<typeof TextsSchema>;
export type Frame = v.InferOutput<typeof FrameSchema>;
export type WidgetSnapshot = v.InferOutput<typeof SnapshotSchema>;

/** Where a platform keeps the snapshot. `publish` also has the widgets drawn again. */
export type WidgetHost = {
  read: () => Promise<string | null>;
  publish: (snapshot: WidgetSnapshot) => Promise<void>;
};

/** Nothing if the snapshot is missing or cannot be read. */
export async function readSnapshot(host: WidgetHost): Promise<WidgetSnapshot | undefined> {
  const parsed = v.safeParse(StoredSchema, await host.read().catch(() => null));
  return parsed.success ? parsed.output : undefined;
}

export function frameAt({ frames }: WidgetSnapshot, instant: number): Frame | undefined {
  return frames.findLast(({ from }) => from <= instant) ?? frames[0];
}

/** For when nothing is known about the day. */
export function blankFrame(t: Translate, from: number): Frame {
  function texts(kind: WidgetKind): Texts {
    const [title, message] = [t(`widgets.${kind}`), t("widgets.openApp")];
    return { title, message, spoken: spoken([title, message]) };
  }
  return {
    from,
    date: null,
    dateLabel: "",
    todaySummary: "",
    stickerId: null,
    stickerEmoji: null,
    stickerTilt: 0,
    nextEvents: [],
    needsCalendarAccess: false,
    topTasks: [],
    diary: texts("diary"),
    calendar: texts("calendar"),
    tasks: texts("tasks"),
  };
}

export function spoken(parts: readonly string[]): string {
  return parts.filter((part) => part !== "").join(", ");
}
