import { useState } from "react";

import { isTime } from "@/lib/dates";
import { useLook } from "@/lib/live/look";
import { RADIUS } from "@/lib/theme";

import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";
import type { TimePickerProps } from "./time-picker";

export function TimePicker({ label, initial, onChoose, onClose }: TimePickerProps) {
  const { t, palette, textScale } = useLook();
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
