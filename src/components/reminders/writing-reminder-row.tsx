import { Platform, StyleSheet, View } from "react-native";

import type { Time } from "@/lib/dates";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { changeWritingTime } from "@/lib/live/reminders";
import { DEFAULT_WRITING_TIME } from "@/lib/reminders/writing-setting";

import { TimeField } from "../dates/time-field";
import { CheckRow } from "../ui/check-row";
import { rowStyles, RowWords } from "../ui/row";
import { useToastFailure } from "../ui/use-toast-failure";
import { ReminderBanner } from "./reminder-banner";

/** The writing reminder's switch and its time, as a row of a `RowCard`. */
export function WritingReminderRow() {
  const { t } = useI18n();
  const toastFailure = useToastFailure();
  const time = useData((data) => data.device.writingReminderTime);

  function change(chosen: Time | undefined) {
    void changeWritingTime(chosen).then(toastFailure);
  }

  if (Platform.OS === "web") {
    return (
      <View style={rowStyles.row}>
        <RowWords title={t("reminder.name")} detail={t("reminder.needsPhone")} />
      </View>
    );
  }
  return (
    <>
      <CheckRow
        title={t("reminder.name")}
        detail={t("reminder.about")}
        checked={time !== undefined}
        onChange={(on) => change(on ? DEFAULT_WRITING_TIME : undefined)}
      />
      {time !== undefined && (
        <View style={styles.details}>
          <TimeField label={t("reminder.time")} value={time} onChange={change} />
          <ReminderBanner kind="writing" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: 12, padding: 16, paddingTop: 4 } });
