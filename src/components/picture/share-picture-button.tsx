import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";

import { useI18n } from "@/lib/live/i18n";
import { periodLabel, type Period } from "@/lib/picture/period";

import { IconButton } from "../ui/icon-button";

/** The picture has a route, since on iOS the share sheet would open behind one of the app's sheets. */
export function SharePictureButton(period: Period) {
  const { t } = useI18n();
  return (
    <IconButton
      label={t("month" in period ? "stickers.shareMonth" : "stickers.shareYear")}
      icon={Share}
      onPress={() =>
        router.navigate({ pathname: "/picture/[period]", params: { period: periodLabel(period) } })
      }
    />
  );
}
