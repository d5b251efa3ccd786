import { StyleSheet, View } from "react-native";

import { scalesInWords } from "@/lib/diary/labels";
import { useI18n } from "@/lib/live/i18n";
import { headline, type Entry } from "@/lib/records/entry";
import { spokenSticker, stickerName } from "@/lib/stickers/label";

import { Sticker } from "../stickers/sticker";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type Props = {
  entry: Entry;
  /** The date, in as few words as the list around it needs. */
  when: string;
  onPress: () => void;
};

/** An entry in a short list: its date, line and sticker. */
export function EntryRow({ entry, when, onPress }: Props) {
  const { t } = useI18n();
  const { date, stickerId } = entry;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
        <Line entry={entry} />
      </View>
      {stickerId !== null && (
        <View accessible role="img" aria-label={spokenSticker(t, stickerId)} style={styles.sticker}>
          <Sticker id={stickerId} size={56} date={date} />
        </View>
      )}
    </Touchable>
  );
}

/** A day without words is told by its sticker, or else by its scales. */
function Line({ entry }: { entry: Entry }) {
  const { t } = useI18n();
  const line = headline(entry);
  if (line !== "") return <Text>{line}</Text>;
  if (entry.stickerId !== null) {
    return (
      <Text aria-hidden tone="muted">
        {stickerName(t, entry.stickerId)}
      </Text>
    );
  }
  return <Text tone="muted">{scalesInWords(t, entry)}</Text>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  words: { flex: 1, justifyContent: "center", gap: 2 },
  sticker: { alignSelf: "flex-start", marginVertical: -6, marginEnd: -8 },
});
