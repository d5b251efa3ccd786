import { useState } from "react";
import { View } from "react-native";

import type { Day, Month } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { headline, type Entry } from "@/lib/records/entry";
import { entryOn, writtenMonths, type Months } from "@/lib/records/months";
import { GUTTER, RADIUS } from "@/lib/theme";

import { MonthGrid } from "../dates/month-grid";
import { StickerPicker } from "../stickers/sticker-picker";
import { usePlaceSticker } from "../stickers/use-place-sticker";
import { usePageWidth } from "../ui/measures";
import { themedStyles } from "../ui/styles";
import { PlannerDay } from "./planner-day";

// The page reaches into the gutters, to give the stickers room.
const MARGIN = 8;
const PADDING = 4;
const LARGEST_STICKER = 72;
const RINGS = Array.from({ length: 12 }, (_, index) => index);

type Props = { months: Months; month: Month; onMonthChange: (month: Month) => void };

/** A month as a page of a wire-bound planner. */
export function Planner({ months, month, onMonthChange }: Props) {
  const styles = useStyles();
  const today = useToday();
  const [picking, setPicking] = useState<Day | null>(null);
  const size = Math.min(LARGEST_STICKER, Math.floor((usePageWidth() - 2 * (MARGIN + PADDING)) / 7));

  return (
    <View style={styles.page}>
      <View style={styles.binding}>
        {RINGS.map((ring) => (
          <View key={ring} style={styles.hole}>
            <View style={styles.wire} />
          </View>
        ))}
      </View>
      <MonthGrid
        ruled
        month={month}
        marked={writtenMonths(months)}
        onMonthChange={onMonthChange}
        renderDay={(date) => (
          <PlannerDay
            date={date}
            today={today}
            entry={entryOn(months, date)}
            size={size}
            onPickSticker={setPicking}
          />
        )}
      />
      {picking !== null && (
        <StickerForDay
          date={picking}
          entry={entryOn(months, picking)}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

function StickerForDay({
  date,
  entry,
  onClose,
}: {
  date: Day;
  entry?: Entry;
  onClose: () => void;
}) {
  const { format } = useI18n();
  const place = usePlaceSticker();
  return (
    <StickerPicker
      title={format.title(date, "long")}
      text={entry && headline(entry)}
      chosen={entry?.stickerId ?? null}
      onChoose={(id) => void place(date, id)}
      onClose={onClose}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  page: {
    marginTop: 12,
    marginHorizontal: MARGIN - GUTTER,
    paddingHorizontal: PADDING,
    paddingBottom: PADDING,
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: palette.hairline,
  },
  binding: { flexDirection: "row", justifyContent: "space-evenly", paddingTop: 7 },
  hole: { width: 9, height: 9, borderRadius: 5, backgroundColor: palette.hairline },
  wire: {
    width: 3,
    height: 19,
    marginTop: -13,
    alignSelf: "center",
    borderRadius: 2,
    backgroundColor: palette.muted,
  },
}));
