import { useState } from "react";
import { View } from "react-native";

import { dayOfMonth, monthOf, type Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";

import { DayStickerPicker } from "../diary/day-sticker-picker";
import { StickerSlot } from "../stickers/sticker-slot";
import { usePageWidth } from "../ui/measures";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";

const LARGEST_STICKER = 144;
const EMPTY_SLOT = 64;

/** The date as a printed diary sets it, and the day's sticker. */
export function DayHeading({ date, stickerId }: { date: Day; stickerId: string | null }) {
  const { format } = useI18n();
  const styles = useStyles();
  const [isPicking, setPicking] = useState(false);
  const size = Math.min(LARGEST_STICKER, Math.round(usePageWidth() / 3));
  return (
    <View style={styles.heading}>
      <View accessible role="heading" aria-label={format.title(date, "full")} style={styles.date}>
        <Text variant="label" tone="accentInk">
          {format.title(date, "weekday")}
        </Text>
        <Text variant="numeral">{dayOfMonth(date)}</Text>
        <Text variant="label" tone="muted">
          {format.month(monthOf(date))}
        </Text>
      </View>
      <View style={stickerId !== null && styles.sticker}>
        <StickerSlot
          id={stickerId}
          date={date}
          size={stickerId === null ? EMPTY_SLOT : size}
          onPress={() => setPicking(true)}
        />
      </View>
      {isPicking && (
        <DayStickerPicker date={date} shown={stickerId} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingBottom: 16,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  date: { flex: 1 },
  // It takes no height from the page, so the text begins at the same place on every day.
  sticker: { marginVertical: -24, marginEnd: -8 },
}));
