import * as v from "valibot";

import { LANGUAGES, type Language } from "./i18n/languages";
import { canonicalStamp, IdSchema, StampSchema } from "./schema";

export const SCHEMA_VERSION = 1;
export const THEMES = ["light", "dark", "sepia", "system"] as const;
export const FONTS = ["system", "serif", "rounded", "mono"] as const;
export const TEXT_SCALE = { min: 0.85, max: 1.5 } as const;

const YEAR_IN_MINUTES = 366 * 24 * 60;

export const ReminderOffsetSchema = v.pipe(
  v.number("minutes"),
  v.integer("minutes"),
  v.minValue(0, "minutes"),
  v.maxValue(YEAR_IN_MINUTES, "minutes"),
);

export const SettingsSchema = v.object({
  theme: v.picklist(THEMES, "choice"),
  font: v.picklist(FONTS, "choice"),
  textScale: v.pipe(
    v.number("textScale"),
    v.minValue(TEXT_SCALE.min, "textScale"),
    v.maxValue(TEXT_SCALE.max, "textScale"),
  ),
  language: v.picklist(LANGUAGES, "choice"),
  defaultReminderMin: ReminderOffsetSchema,
  lastExportAt: v.nullable(v.pipe(StampSchema, v.transform(canonicalStamp))),
  schemaVersion: v.literal(SCHEMA_VERSION, "choice"),
});

export const CalendarPrefSchema = v.object({ calendarId: IdSchema, visible: v.boolean("boolean") });

/** What this device remembers about itself. It is not part of a backup. */
export const DeviceNotesSchema = v.object({
  backupBannerDismissedAt: v.optional(StampSchema),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type CalendarPref = v.InferOutput<typeof CalendarPrefSchema>;
export type DeviceNotes = v.InferOutput<typeof DeviceNotesSchema>;

export function defaultSettings(language: Language): Settings {
  return {
    theme: "system",
    font: "system",
    textScale: 1,
    language,
    defaultReminderMin: 10,
    lastExportAt: null,
    schemaVersion: SCHEMA_VERSION,
  };
}
