import { InfoCard, InfoPage } from "@/components/settings/info-page";
import { Text } from "@/components/ui/text";
import { useI18n } from "@/lib/live/i18n";

import { version } from "../../package.json";

export default function AboutRoute() {
  const { t } = useI18n();
  return (
    <InfoPage title={t("settings.about")}>
      <InfoCard title={t("settings.privateTitle")} text={t("settings.private")} />
      <InfoCard title={t("settings.lossTitle")} text={t("settings.loss")} />
      <InfoCard title={t("settings.fileTitle")} text={t("settings.file")} />
      <Text variant="caption" tone="muted">
        {t("settings.version", { version })}
      </Text>
    </InfoPage>
  );
}
