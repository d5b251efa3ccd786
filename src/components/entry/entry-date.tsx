import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/lib/dates";
import type { DiaryError } from "@/lib/diary/actions";
import { drafts, useEntry, writing } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { TOUCH } from "@/lib/theme";

import { DateSheet } from "../dates/date-sheet";
import { DraftMark } from "../diary/draft-mark";
import { ask } from "../ui/dialog";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type Props = { date: Day; onRefuse: (error: DiaryError) => void };

/** The entry's date, which is also the way to another day. */
export function EntryDate({ date, onRefuse }: Props) {
  const { t, format } = useI18n();
  const today = useToday();
  const isSaved = useEntry(date) !== undefined;
  const isDraft = useCell(drafts, (all) => all.drafts[date] !== undefined);
  const [isPicking, setPicking] = useState(false);

  async function whatToDo(to: Day): Promise<"move" | "open" | undefined> {
    const day = format.day(to, "full");
    const open = { value: "open", label: t("entry.openDay"), kind: "soft" } as const;
    const draftStays = writing.hasUnsaved(date) ? t("entry.draftStays") : undefined;
    if (writing.isOccupied(to)) {
      return ask({ title: t("entry.occupied", { day }), message: draftStays, choices: [open] });
    }
    if (to > today) return void onRefuse("future");
    if (!isSaved) return "move";
    return ask({
      title: t("entry.moveTitle", { day }),
      choices: [{ value: "move", label: t("entry.move") }, open],
    });
  }

  async function goTo(to: Day) {
    setPicking(false);
    const answer = to === date ? undefined : await whatToDo(to);
    if (answer === undefined) return;
    if (answer === "move") {
      const result = await writing.moveDay(date, to);
      if (!result.ok) return onRefuse(result.error);
    }
    router.setParams({ date: to });
  }

  return (
    <View style={styles.block}>
      <Touchable
        aria-label={`${t("entry.date")}, ${format.day(date, "full")}`}
        onPress={() => setPicking(true)}
        style={styles.opener}
      >
        <View style={styles.eyebrow}>
          <Text variant="label" tone="muted">
            {format.title(date, "weekday")}
          </Text>
          {isDraft && <DraftMark />}
        </View>
        <View style={styles.day}>
          <Text variant="title" style={styles.words}>
            {format.day(date, "dayMonthYear")}
          </Text>
          <Icon icon={ChevronDown} tone="muted" />
        </View>
      </Touchable>
      {isPicking && (
        <DateSheet
          title={t("entry.date")}
          selected={[date]}
          onPick={goTo}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: -8 },
  opener: { minHeight: TOUCH },
  eyebrow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  day: { flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flexShrink: 1 },
});
