import { Linking, View, type StyleProp, type ViewStyle } from "react-native";

import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { upkeep } from "@/lib/live/tasks";

import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Says why reminders would not alert, if they would not, and offers the way to mend it. */
export function ReminderBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useI18n();
  const obstacle = useCell(upkeep.obstacle, (value) => value);
  if (!obstacle) return null;

  const remedy = {
    askable: { label: t("tasks.allow"), onPress: upkeep.askPermission },
    blocked: { label: t("tasks.openSettings"), onPress: () => Linking.openSettings() },
    failing: { label: t("common.tryAgain"), onPress: upkeep.refresh },
    unsupported: undefined,
  }[obstacle];
  return (
    <View style={style}>
      <Notice title={t("tasks.wontAlert")} message={t(`tasks.${obstacle}`)}>
        {remedy && <Button kind="quiet" {...remedy} />}
      </Notice>
    </View>
  );
}
