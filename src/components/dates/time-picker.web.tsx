import { useState } from "react";

import { isTime } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";
import { RADIUS } from "@/lib/theme";

import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";
import type { TimePickerProps } from "./time-picker";

export function TimePicker({ label, initial, onChoose, onClose }: TimePickerProps) {
  const { t } = useI18n();
  const { palette, textScale } = useTheme();
  const [time, setTime] = useState(initial);
  return (
    <Sheet title={label} onClose={onClose}>
      <input
        type="time"
        aria-label={label}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          padding: 12,
          fontFamily: "system-ui",
          fontSize: 24 * textScale,
          color: palette.ink,
          background: palette.well,
          border: `1px solid ${palette.hairline}`,
          borderRadius: RADIUS.field,
        }}
      />
      <Button label={t("common.done")} disabled={!isTime(time)} onPress={() => onChoose(time)} />
    </Sheet>
  );
}
