import { View } from "react-native";

import type { Month } from "@/lib/dates";
import { trendOf } from "@/lib/diary/trend";
import { useI18n } from "@/lib/live/i18n";
import type { Entry } from "@/lib/records/entry";
import { GUTTER } from "@/lib/theme";

import { Card } from "../ui/card";
import { usePageWidth } from "../ui/measures";
import { Section } from "../ui/section";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { BAR_OPACITY, ScaleChart } from "./scale-chart";

const CHARTED = ["mood", "energy"] as const;
const CARD_INSET = 17;

/** The month's mood and energy. A screen reader gets them as one summary. */
export function MonthTrends({ month, entries }: { month: Month; entries: readonly Entry[] }) {
  const { t, format } = useI18n();
  const styles = useStyles();
  const width = usePageWidth() - 2 * (GUTTER + CARD_INSET);
  const numbers = new Intl.NumberFormat(format.locale, { maximumFractionDigits: 1 });

  const trends = { mood: trendOf(entries, "mood"), energy: trendOf(entries, "energy") };
  const legend = CHARTED.flatMap((scale) => {
    const trend = trends[scale];
    if (!trend) return [];
    const { count, low, high } = trend;
    const values = { scale: t(`scales.${scale}`), average: numbers.format(trend.average) };
    const spoken = t("diary.chartSummary", { ...values, count, low, high });
    return [{ scale, label: t("diary.average", values), spoken }];
  });

  return (
    <Section title={t("diary.chart")}>
      {legend.length === 0 ? (
        <Text tone="muted">{t("diary.chartHint")}</Text>
      ) : (
        <Card accessible role="img" aria-label={legend.map(({ spoken }) => spoken).join(" ")}>
          <ScaleChart month={month} width={width} {...trends} />
          <View style={styles.legend}>
            {legend.map(({ scale, label }) => (
              <View key={scale} style={styles.item}>
                <View style={styles[scale]} />
                <Text variant="caption" style={styles.label}>
                  {label}
                </Text>
              </View>
            ))}
          </View>
        </Card>
      )}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 16 },
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
  mood: { width: 9, height: 9, borderRadius: 5, backgroundColor: palette.moods[3] },
  energy: { width: 9, height: 14, backgroundColor: palette.muted, opacity: BAR_OPACITY },
}));
