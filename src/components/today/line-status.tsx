import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/lib/dates";
import { writing } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";
import { TOUCH } from "@/lib/theme";

import { DraftMark } from "../diary/draft-mark";
import { useOfferUndo } from "../entry/use-offer-undo";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { useAnnouncement } from "../ui/use-announcement";

type Props = { date: Day; isToday: boolean; isSaved: boolean; isDraft: boolean };

/** One line high where its words fit, so that nothing below it moves. "Saved" means that storage has it. */
export function LineStatus({ date, isToday, isSaved, isDraft }: Props) {
  const { t, format } = useI18n();
  const offerUndo = useOfferUndo();
  useAnnouncement(isSaved && !isDraft ? t("common.saved") : undefined);
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.status}>
        {!isToday && (
          <Text variant="label" tone="accentInk" style={styles.day}>
            {format.title(date, "weekdayShort")}
          </Text>
        )}
        {isDraft && <DraftMark />}
        {!isDraft && (isSaved || isToday) && (
          <>
            {isSaved && <Icon icon={Check} tone="muted" size={16} />}
            <Text variant="label" tone="muted" style={styles.words}>
              {t(isSaved ? "common.saved" : "today.nothingYet")}
            </Text>
          </>
        )}
      </View>
      {isDraft && (
        <Touchable
          onPress={async () => offerUndo("discarded", await writing.discardLine(date))}
          style={styles.discard}
        >
          <Text variant="label" tone="accentInk">
            {t("common.discard")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  status: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 4 },
  day: { marginEnd: 4 },
  words: { flexShrink: 1 },
  // A full target that reaches into the card's padding, and adds no height.
  discard: {
    minHeight: TOUCH,
    justifyContent: "center",
    marginVertical: -16,
    marginEnd: -16,
    paddingHorizontal: 16,
  },
});
