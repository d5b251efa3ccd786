import type { Language } from "../src/lib/i18n/languages";
import { stringsIn } from "../src/lib/i18n/strings/by-language";
import { ANDROID_NAMES, WIDGET_KINDS, type WidgetKind } from "../src/lib/widgets/kinds";

// The system shows these, so they follow the phone's language and not the app's.

export function iosPermissionTexts(language: Language): Record<string, string> {
  const { calendarPermission, faceIdPermission } = stringsIn(language).shell;
  return {
    NSCalendarsUsageDescription: calendarPermission,
    NSCalendarsFullAccessUsageDescription: calendarPermission,
    NSFaceIDUsageDescription: faceIdPermission,
  };
}

/** What Android's widget picker says, by resource name. */
export function androidPickerTexts(language: Language): Record<string, string> {
  return Object.fromEntries(
    WIDGET_KINDS.flatMap((kind) => [
      [pickerResource(kind, "label"), stringsIn(language).widgets[kind]],
      [pickerResource(kind, "description"), stringsIn(language).widgets[`${kind}About`]],
    ]),
  );
}

/** The widget library refers to a description by this name. */
export function pickerResource(kind: WidgetKind, part: "label" | "description"): string {
  return `widget_${ANDROID_NAMES[kind].toLowerCase()}_${part}`;
}
