import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { headline, type Entry } from "@/lib/records/entry";
import { spokenSticker, stickerName } from "@/lib/stickers/label";

import { Sticker } from "../stickers/sticker";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { openDay } from "./open-entry";

type Props = {
  entry: Entry;
  /** The date, in as few words as the list around it needs. */
  when: string;
  /** Shown in place of the line. */
  words?: ReactNode;
  /** Shown below the line. */
  children?: ReactNode;
  /** In place of opening the day. */
  onPress?: () => void;
};

/** An entry in a list: its sticker, date and line. A tap opens it. */
export function EntryRow({ entry, when, words, children, onPress }: Props) {
  const { t } = useI18n();
  const { date, stickerId } = entry;
  return (
    <Touchable onPress={onPress ?? (() => openDay(date))} style={styles.row}>
      {stickerId !== null && (
        <View accessible role="img" aria-label={spokenSticker(t, stickerId)}>
          <Sticker id={stickerId} size={56} date={date} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
        {words ?? <Line entry={entry} />}
        {children}
      </View>
    </Touchable>
  );
}

function Line({ entry }: { entry: Entry }) {
  const { t } = useI18n();
  const line = headline(entry);
  if (line !== "") return <Text>{line}</Text>;
  if (entry.stickerId === null) return null;
  return (
    <Text aria-hidden tone="muted">
      {stickerName(t, entry.stickerId)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  words: { flex: 1, justifyContent: "center", gap: 2 },
});
