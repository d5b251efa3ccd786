import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import type { Months } from "@/lib/diary/months";
import { latestFirst, underMonths } from "@/lib/diary/timeline";
import { useLook } from "@/lib/live/look";
import { GUTTER } from "@/lib/theme";

import { DamageNotice } from "../shell/damage-notice";
import { SectionTitle } from "../ui/section";
import { EmptyDiary } from "./empty-diary";
import { EntryCard } from "./entry-card";

export function Timeline({ months }: { months: Months }) {
  const { format } = useLook();
  return (
    <FlashList
      data={underMonths(latestFirst(months))}
      keyExtractor={(row) => (typeof row === "string" ? row : row.date)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<DamageNotice />}
      ListEmptyComponent={<EmptyDiary />}
      renderItem={({ item: row }) =>
        typeof row === "string" ? (
          <View style={styles.month}>
            <SectionTitle title={format.month(row)} />
          </View>
        ) : (
          <EntryCard entry={row} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 88 },
  month: { paddingTop: 12, paddingBottom: 8 },
});
