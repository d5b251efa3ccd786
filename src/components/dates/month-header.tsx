import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Month } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { TOUCH } from "@/lib/theme";

import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { useAnnouncement } from "../ui/use-announcement";
import { MonthChooser } from "./month-chooser";

type Props = {
  month: Month;
  marked?: readonly Month[];
  onTurn: (by: number) => void;
  onJump: (month: Month) => void;
};

export function MonthHeader({ month, marked = [], onTurn, onJump }: Props) {
  const { t, format } = useI18n();
  const [isChoosing, setChoosing] = useState(false);
  useAnnouncement(format.month(month));

  function jump(target: Month) {
    setChoosing(false);
    onJump(target);
  }

  return (
    <View style={styles.header}>
      <IconButton label={t("dates.previousMonth")} icon={ChevronLeft} onPress={() => onTurn(-1)} />
      <Touchable
        aria-label={`${format.month(month)}, ${t("dates.chooseMonth")}`}
        onPress={() => setChoosing(true)}
        style={styles.opener}
      >
        <Text aria-live="polite" variant="heading" style={styles.title}>
          {format.month(month)}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={18} />
      </Touchable>
      <IconButton label={t("dates.nextMonth")} icon={ChevronRight} onPress={() => onTurn(1)} />
      {isChoosing && (
        <MonthChooser
          month={month}
          marked={marked}
          onChoose={jump}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  opener: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
  title: { flexShrink: 1, textAlign: "center" },
});
