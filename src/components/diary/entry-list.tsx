import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { underMonths, type TimelineRow } from "@/lib/diary/timeline";
import { useI18n } from "@/lib/live/i18n";
import type { Entry } from "@/lib/records/entry";
import { GUTTER } from "@/lib/theme";

import { LONG_LIST } from "../ui/long-list";
import { SectionTitle } from "../ui/section";
import { EntryCard } from "./entry-card";

type Props = {
  entries: readonly Entry[];
  terms: readonly string[];
  /** What the list is of. It goes back to its top when this changes. */
  subject: string;
  header: ReactElement;
};

/** Cards under month headings. Only those near the screen are mounted. */
export function EntryList({ entries, terms, subject, header }: Props) {
  const { format } = useI18n();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return (
    <FlashList
      {...LONG_LIST}
      ref={list}
      data={underMonths(entries)}
      keyExtractor={(row) => (typeof row === "string" ? row : row.date)}
      getItemType={(row) => typeof row}
      // In a browser any scroll counts as a drag, also the one back to the top.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      renderItem={({ item: row }) =>
        typeof row === "string" ? (
          <View style={styles.month}>
            <SectionTitle title={format.month(row)} />
          </View>
        ) : (
          <EntryCard entry={row} terms={terms} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 88 },
  month: { paddingTop: 12, paddingBottom: 8 },
});
