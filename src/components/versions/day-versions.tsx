import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/lib/dates";
import { listVersions } from "@/lib/diary/versions";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";

import { RowCard } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { VersionCard } from "./version-card";

/** A day's earlier versions, folded away until asked for. Nothing if it has none. */
export function DayVersions({ date }: { date: Day }) {
  const { t } = useI18n();
  const sets = useData((data) => data.versions);
  const [openOn, setOpenOn] = useState<Day>();
  const listed = listVersions(sets, date);
  if (listed.length === 0) return null;

  const isOpen = openOn === date;
  return (
    <View style={styles.list}>
      <RowCard>
        <Row
          title={t("versions.count", { count: listed.length })}
          aria-expanded={isOpen}
          trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" />}
          onPress={() => setOpenOn(isOpen ? undefined : date)}
        />
      </RowCard>
      {isOpen &&
        listed.map((item) => <VersionCard key={item.key} listed={item} showsDate={false} />)}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
