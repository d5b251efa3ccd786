import { defineStrings } from "../src/lib/i18n/define";
import type { Language } from "../src/lib/i18n/languages";
import { widgets } from "../src/lib/i18n/strings/widgets";
import { ANDROID_NAMES, WIDGET_KINDS, type WidgetKind } from "../src/lib/widgets/kinds";

// The system shows these, so they follow the phone's language and not the app's.

export const permissions = defineStrings({
  en: {
    calendar: "Diary shows your events beside your days, and saves the ones you create or edit.",
  },
  es: { calendar: "Diary muestra tus eventos junto a tus días y guarda los que creas o editas." },
  de: {
    calendar:
      "Diary zeigt deine Termine neben deinen Tagen und speichert, was du anlegst oder änderst.",
  },
  fr: {
    calendar:
      "Diary affiche vos événements à côté de vos journées et enregistre ceux que vous créez ou modifiez.",
  },
  ja: {
    calendar:
      "予定を日記と一緒に表示し、作成・編集した予定を保存するためにカレンダーを使用します。",
  },
});

export function iosPermissionTexts(language: Language): Record<string, string> {
  const { calendar } = permissions[language];
  return { NSCalendarsUsageDescription: calendar, NSCalendarsFullAccessUsageDescription: calendar };
}

/** What Android's widget picker says, by resource name. */
export function androidPickerTexts(language: Language): Record<string, string> {
  return Object.fromEntries(
    WIDGET_KINDS.flatMap((kind) => [
      [pickerResource(kind, "label"), widgets[language][kind]],
      [pickerResource(kind, "description"), widgets[language][`${kind}About`]],
    ]),
  );
}

/** The widget library refers to a description by this name. */
export function pickerResource(kind: WidgetKind, part: "label" | "description"): string {
  return `widget_${ANDROID_NAMES[kind].toLowerCase()}_${part}`;
}
