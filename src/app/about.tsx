import Constants from "expo-constants";

import { InfoCard, InfoPage } from "@/components/settings/info-page";
import { Text } from "@/components/ui/text";
import { useI18n } from "@/lib/live/i18n";

export default function AboutRoute() {
  const { t } = useI18n();
  const version = Constants.expoConfig?.version;
  return (
    <InfoPage title={t("settings.about")}>
      <InfoCard title={t("settings.privateTitle")} text={t("settings.private")} />
      <InfoCard title={t("settings.lossTitle")} text={t("settings.loss")} />
      <InfoCard title={t("settings.fileTitle")} text={t("settings.file")} />
      {version !== undefined && (
        <Text variant="caption" tone="muted">
          {t("settings.version", { version })}
        </Text>
      )}
    </InfoPage>
  );
}
