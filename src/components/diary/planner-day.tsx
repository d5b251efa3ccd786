import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Day } from "@/lib/dates";
import { spokenDay } from "@/lib/diary/spoken";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";
import type { Entry, Step } from "@/lib/records/entry";

import { DayCell } from "../dates/day-cell";
import { Sticker } from "../stickers/sticker";
import { dotColour } from "./dot-colour";
import { openDay } from "./open-entry";

const DOT = 16;

type Props = {
  date: Day;
  today: Day;
  entry: Entry | undefined;
  /** The side of a sticker. */
  size: number;
  onPickSticker: (date: Day) => void;
};

/** A tap opens the day. A long press, or a screen reader's action, picks its sticker. */
export function PlannerDay({ date, today, entry, size, onPickSticker }: Props) {
  const { t, format } = useI18n();
  // After a flight west, a written day can lie in the future.
  const isAhead = date > today && !entry;
  return (
    <DayCell
      date={date}
      label={spokenDay(t, format, date, {
        stickerId: entry?.stickerId ?? null,
        mood: entry?.mood ?? null,
        isWritten: !!entry,
        hasDraft: false,
      })}
      accessibilityHint={date === today ? t("shell.today") : undefined}
      today={date === today}
      quiet={isAhead}
      onPress={() => openDay(date)}
      {...(!isAhead && {
        onLongPress: () => onPickSticker(date),
        accessibilityActions: [{ name: "sticker", label: t("stickers.choose") }],
        onAccessibilityAction: () => onPickSticker(date),
      })}
    >
      <View pointerEvents="none" style={[styles.mark, { height: size }]}>
        {entry?.stickerId ? (
          <Sticker id={entry.stickerId} size={size} date={date} />
        ) : (
          entry && <Dot mood={entry.mood} />
        )}
      </View>
    </DayCell>
  );
}

function Dot({ mood }: { mood: Step | null }) {
  const { palette } = useTheme();
  return (
    <Svg aria-hidden testID={`dot-${mood ?? "plain"}`} width={DOT} height={DOT}>
      <Circle cx={DOT / 2} cy={DOT / 2} r={mood ? 7.5 : 4} fill={dotColour(palette, mood)} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center", marginTop: -2, marginBottom: -2 },
});
