import { Platform } from "react-native";

import { InfoCard, InfoPage } from "@/components/settings/info-page";
import { Text } from "@/components/ui/text";
import { useI18n } from "@/lib/live/i18n";

export default function WidgetHowToRoute() {
  const { t } = useI18n();
  return (
    <InfoPage title={t("settings.widgets")}>
      <Text>{t("settings.widgetKinds")}</Text>
      {Platform.OS !== "android" && (
        <InfoCard title={t("settings.onIphone")} text={t("settings.iphoneSteps")} />
      )}
      {Platform.OS !== "ios" && (
        <InfoCard title={t("settings.onAndroid")} text={t("settings.androidSteps")} />
      )}
      <InfoCard title={t("settings.widgetPrivacyTitle")} text={t("settings.widgetPrivacy")} />
    </InfoPage>
  );
}
