import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { instantAt, wallClock, type Time } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";

import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";

export type TimePickerProps = {
  label: string;
  initial: Time;
  onChoose: (time: Time) => void;
  onClose: () => void;
};

/** The system's time picker. It runs in UTC on a fixed day, so no zone can shift the time. */
export function TimePicker(props: TimePickerProps) {
  return Platform.OS === "android" ? <ClockDialog {...props} /> : <Wheels {...props} />;
}

// The library's own component opens the dialog again whenever a callback changes, which turns
// the hands back to where they started.
function ClockDialog({ initial, onChoose, onClose }: TimePickerProps) {
  const { format } = useI18n();
  const choose = useEffectEvent(onChoose);
  const close = useEffectEvent(onClose);
  const start = useEffectEvent(() => ({ ...showing(initial), is24Hour: format.uses24Hours }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...start(),
      onValueChange: (_, date) => choose(timeOf(date)),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss("time");
  }, []);
  return null;
}

function Wheels({ label, initial, onChoose, onClose }: TimePickerProps) {
  const { t } = useI18n();
  const { palette } = useTheme();
  const [time, setTime] = useState(initial);
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        {...showing(time)}
        testID="time-picker"
        display="spinner"
        textColor={palette.ink}
        style={{ alignSelf: "center" }}
        onValueChange={(_, date) => setTime(timeOf(date))}
      />
      <Button label={t("common.done")} onPress={() => onChoose(time)} />
    </Sheet>
  );
}

function showing(time: Time) {
  const value = new Date(instantAt("2000-01-15", time, "utc"));
  return { mode: "time", timeZoneName: "UTC", value } as const;
}

function timeOf(date: Date): Time {
  return wallClock(date.getTime(), "utc").time;
}
