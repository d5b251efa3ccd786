import { StyleSheet } from "react-native";

import { yearOf } from "@/lib/dates";
import type { Entry } from "@/lib/diary/entry";
import { useLook } from "@/lib/live/look";
import { useToday } from "@/lib/live/now";

import { RowCard } from "../ui/card";
import { EntryRow } from "./entry-row";
import { ScaleDots } from "./scale-dots";

export function EntryCard({ entry }: { entry: Entry }) {
  const { format } = useLook();
  const isThisYear = yearOf(useToday()) === yearOf(entry.date);
  return (
    <RowCard testID="entry-card" style={styles.card}>
      <EntryRow entry={entry} when={format.day(entry.date, isThisYear ? "long" : "full")}>
        <ScaleDots entry={entry} />
      </EntryRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 8 } });
