import { useState } from "react";
import { View } from "react-native";

import { isDay, monthOf, monthsOf, yearOf, type Month } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { RADIUS, TOUCH } from "@/lib/theme";

import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { Sheet } from "../ui/sheet";
import { pick, themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type Props = {
  month: Month;
  marked: readonly Month[];
  onChoose: (month: Month) => void;
  onClose: () => void;
};

/** Any month in two more taps: a year, tapped or typed, and then the month. */
export function MonthChooser({ month, marked, onChoose, onClose }: Props) {
  const { t, format } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const [typed, setTyped] = useState(String(yearOf(month)));

  const isYear = isDay(`${typed}-01-01`);
  const year = isYear ? Number(typed) : yearOf(month);
  const near = [-1, 0, 1].map((offset) => yearOf(today) + offset);
  const years = [...new Set([...near, ...marked.map(yearOf)])].sort((one, other) => one - other);

  return (
    <Sheet title={t("dates.chooseMonth")} onClose={onClose}>
      <Field
        label={t("dates.year")}
        value={typed}
        onChangeText={(text) => setTyped(text.normalize("NFKC").trim())}
        inputMode="numeric"
        selectTextOnFocus
      />
      <View style={styles.years}>
        {years.map((offered) => (
          <Button
            key={offered}
            kind={isYear && offered === year ? "soft" : "quiet"}
            label={String(offered)}
            onPress={() => setTyped(String(offered))}
            style={styles.year}
          />
        ))}
      </View>
      {!isYear && (
        <Text variant="caption" tone="muted">
          {t("dates.yearHint")}
        </Text>
      )}
      <View style={styles.months}>
        {monthsOf(year).map((offered) => (
          <Touchable
            key={offered}
            aria-label={format.month(offered)}
            disabled={!isYear}
            onPress={() => onChoose(offered)}
            style={pick(styles, "month", { current: offered === month })}
          >
            <Text variant="label">{format.month(offered, "monthShort")}</Text>
            <View style={pick(styles, "mark", { marked: marked.includes(offered) })} />
          </Touchable>
        ))}
      </View>
      <Button kind="soft" label={t("dates.thisMonth")} onPress={() => onChoose(monthOf(today))} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  years: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
  // The same for a chosen year, so that choosing one does not wrap the rows anew.
  year: { paddingHorizontal: 12 },
  months: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  month: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: TOUCH + 8,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingTop: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  current: { borderColor: palette.accent, backgroundColor: palette.wash },
  mark: { width: 6, height: 6, borderRadius: 3 },
  marked: { backgroundColor: palette.muted },
}));
