import { Linking, View, type StyleProp, type ViewStyle } from "react-native";

import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { reminders } from "@/lib/live/reminders";
import type { ReminderKind } from "@/lib/reminders/notifier";

import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

type Props = { kind: ReminderKind; style?: StyleProp<ViewStyle> };

/** Says why reminders would not alert, if they would not, and offers the way to mend it. */
export function ReminderBanner({ kind, style }: Props) {
  const { t } = useI18n();
  const status = useCell(reminders.status[kind], (value) => value);
  if (status === "granted" || status === "unknown") return null;

  const remedy = {
    askable: { label: t("tasks.allow"), onPress: reminders.askPermission },
    blocked: { label: t("tasks.openSettings"), onPress: () => Linking.openSettings() },
    failing: { label: t("common.tryAgain"), onPress: reminders.refresh },
    unsupported: undefined,
  }[status];
  return (
    <View style={style}>
      <Notice title={t("tasks.wontAlert")} message={t(`tasks.${status}`)}>
        {remedy && <Button kind="quiet" {...remedy} />}
      </Notice>
    </View>
  );
}
