import { LANGUAGES, type Language } from "@/lib/i18n/languages";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { changeSettings } from "@/lib/live/settings";
import { FONTS, THEMES, type Settings } from "@/lib/records/settings";

import { ReminderOffsetField } from "../tasks/reminder-offset-field";
import { Card } from "../ui/card";
import { Labelled } from "../ui/labelled";
import { Section } from "../ui/section";
import { Segmented } from "../ui/segmented";
import { SelectField } from "../ui/select-field";
import { Text } from "../ui/text";
import { useToastFailure } from "../ui/use-toast-failure";
import { TextSizeField } from "./text-size-field";

const OWN_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  de: "Deutsch",
  fr: "Français",
  ja: "日本語",
};

export function Preferences() {
  const { t } = useI18n();
  const toastFailure = useToastFailure();
  const settings = useData((data) => data.settings);

  function change(changes: Partial<Settings>) {
    return changeSettings(changes).then(toastFailure);
  }

  return (
    <>
      <Section title={t("settings.appearance")}>
        <Card>
          <Labelled label={t("settings.theme")}>
            <Segmented
              label={t("settings.theme")}
              options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
              value={settings.theme}
              onChange={(theme) => change({ theme })}
            />
          </Labelled>
          <Labelled label={t("settings.font")}>
            <Segmented
              label={t("settings.font")}
              options={FONTS.map((value) => ({ value, label: t(`settings.${value}`) }))}
              value={settings.font}
              onChange={(font) => change({ font })}
            />
            {(settings.font !== "system" || settings.language === "ja") && (
              <Text variant="caption" tone="muted">
                {t("settings.fontNote")}
              </Text>
            )}
          </Labelled>
          <TextSizeField
            value={settings.textScale}
            onChange={(textScale) => change({ textScale })}
          />
          <SelectField
            label={t("settings.language")}
            options={LANGUAGES.map((value) => ({ value, label: OWN_NAMES[value] }))}
            value={settings.language}
            onChange={(language) => change({ language })}
          />
        </Card>
      </Section>
      <Section title={t("shell.tasks")}>
        <Card>
          <ReminderOffsetField
            label={t("settings.defaultReminder")}
            value={settings.defaultReminderMin}
            onChange={(defaultReminderMin) => change({ defaultReminderMin })}
          />
        </Card>
      </Section>
    </>
  );
}
