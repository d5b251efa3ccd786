import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useI18n } from "@/lib/live/i18n";

import { RowCard } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";

export function VersionsRow() {
  const { t } = useI18n();
  return (
    <RowCard>
      <Row
        title={t("versions.title")}
        detail={t("versions.hint")}
        trailing={<Icon icon={ChevronRight} tone="muted" />}
        onPress={() => router.navigate("/versions")}
      />
    </RowCard>
  );
}
