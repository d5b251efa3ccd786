import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";

import { instantAt, wallClock, type Time } from "@/lib/dates";
import { useLook } from "@/lib/live/look";

import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";

export type TimePickerProps = {
  label: string;
  initial: Time;
  onChoose: (time: Time) => void;
  onClose: () => void;
};

/** The system's time picker. It runs in UTC on a fixed day, so no zone can shift the time. */
export function TimePicker({ label, initial, onChoose, onClose }: TimePickerProps) {
  const { t, format, palette } = useLook();
  const [time, setTime] = useState(initial);
  const shared = {
    testID: "time-picker",
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(instantAt("2000-01-15", time, "utc")),
  } as const;

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...shared}
        is24Hour={format.uses24Hours}
        onValueChange={(_, date) => onChoose(timeOf(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        {...shared}
        display="spinner"
        textColor={palette.ink}
        style={{ alignSelf: "center" }}
        onValueChange={(_, date) => setTime(timeOf(date))}
      />
      <Button label={t("common.done")} onPress={() => onChoose(time)} />
    </Sheet>
  );
}

function timeOf(date: Date): Time {
  return wallClock(date.getTime(), "utc").time;
}
