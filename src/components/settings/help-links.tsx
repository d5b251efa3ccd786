import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useI18n } from "@/lib/live/i18n";

import { RowCard } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";

export function HelpLinks() {
  const { t } = useI18n();
  const chevron = <Icon icon={ChevronRight} tone="muted" />;
  return (
    <RowCard>
      <Row
        title={t("settings.widgets")}
        trailing={chevron}
        onPress={() => router.navigate("/widget-how-to")}
      />
      <Row
        title={t("settings.about")}
        trailing={chevron}
        onPress={() => router.navigate("/about")}
      />
    </RowCard>
  );
}
