import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";

import { isDay, monthsOf, yearOf, type Month } from "@/lib/dates";
import { spokenMonth } from "@/lib/diary/spoken";
import { layOutYear } from "@/lib/diary/year-layout";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import type { Months } from "@/lib/records/months";
import { GUTTER } from "@/lib/theme";

import { SharePictureButton } from "../picture/share-picture-button";
import { IconButton } from "../ui/icon-button";
import { usePageWidth, useTextZoom } from "../ui/measures";
import { Segmented } from "../ui/segmented";
import { Sheet } from "../ui/sheet";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { useAnnouncement } from "../ui/use-announcement";
import { YearDrawing } from "./year-drawing";

const TITLE_HEIGHT = 20;
const TITLE_GAP = 8;

type Props = {
  months: Months;
  /** The month that is open behind the sheet. */
  month: Month;
  onChoose: (month: Month) => void;
  onClose: () => void;
};

export function YearSheet({ months, month: open, onChoose, onClose }: Props) {
  const { t, format } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const [year, setYear] = useState(yearOf(open));
  const [showsMood, setShowsMood] = useState(false);

  const zoom = useTextZoom();
  const layout = layOutYear(year, {
    width: usePageWidth() - 2 * GUTTER,
    titleHeight: TITLE_HEIGHT * zoom + TITLE_GAP,
    weekStart: format.weekStart,
  });
  const entries = monthsOf(year).flatMap((month) => months[month] ?? []);

  function turn(by: number) {
    if (isDay(`${year + by}-01-01`)) setYear(year + by);
  }

  function choose(month: Month) {
    onClose();
    onChoose(month);
  }

  useAnnouncement(String(year));

  return (
    <Sheet tall title={t("diary.yearSheet")} onClose={onClose}>
      <View style={styles.header}>
        <IconButton label={t("diary.previousYear")} icon={ChevronLeft} onPress={() => turn(-1)} />
        <View aria-live="polite" style={styles.titles}>
          <Text variant="title">{year}</Text>
          <Text variant="caption" tone="muted" style={styles.count}>
            {t("diary.daysWritten", { count: entries.length })}
          </Text>
        </View>
        <IconButton label={t("diary.nextYear")} icon={ChevronRight} onPress={() => turn(1)} />
      </View>
      <View style={styles.header}>
        <View style={styles.switch}>
          <Segmented
            label={t("month.show")}
            options={[
              { value: false, label: t("month.stickers") },
              { value: true, label: t("scales.mood") },
            ]}
            value={showsMood}
            onChange={setShowsMood}
          />
        </View>
        <SharePictureButton year={year} />
      </View>
      {showsMood && !entries.some((entry) => entry.mood !== null) && (
        <Text variant="caption" tone="muted" style={styles.count}>
          {t("month.noMoods")}
        </Text>
      )}
      <View>
        <View pointerEvents="none">
          <YearDrawing
            key={year}
            layout={layout}
            entries={entries}
            today={today}
            showsMood={showsMood}
          />
        </View>
        {layout.boxes.map(({ month, ...box }) => (
          <Touchable
            key={month}
            aria-label={spokenMonth(t, format, month, months[month] ?? [], showsMood)}
            onPress={() => choose(month)}
            style={[styles.month, box]}
          >
            <View style={styles.name}>
              <Text variant="label" tone={month === open ? "accentInk" : "ink"} numberOfLines={1}>
                {format.month(month, zoom > 1.5 ? "monthShort" : "monthLong")}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { flexDirection: "row", alignItems: "center" },
  switch: { flex: 1, marginEnd: 4 },
  titles: { flex: 1, alignItems: "center" },
  count: { textAlign: "center" },
  month: { position: "absolute" },
  name: { paddingBottom: 2, borderBottomWidth: 1, borderColor: palette.hairline },
}));
