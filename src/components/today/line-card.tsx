import { useIsFocused } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/lib/dates";
import type { DiaryError } from "@/lib/diary/actions";
import { drafts, useEntry, writing } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { draftLine } from "@/lib/records/draft";
import { LINE_LIMIT } from "@/lib/text";

import { openEntry } from "../diary/open-entry";
import { useOfferRestore } from "../diary/use-offer-restore";
import { StickerOffers } from "../stickers/sticker-offers";
import { StickerPicker } from "../stickers/sticker-picker";
import { StickerSlot } from "../stickers/sticker-slot";
import { usePlaceSticker } from "../stickers/use-place-sticker";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Field } from "../ui/field";
import { Notice } from "../ui/notice";
import { toast } from "../ui/toast";
import { EntrySummary } from "./entry-summary";
import { LineStatus } from "./line-status";

/** A day's line and sticker: all that most days need. */
export function LineCard({ date }: { date: Day }) {
  const { t, format } = useI18n();
  const today = useToday();
  const entry = useEntry(date);
  const typed = useCell(drafts, (all) => draftLine(all.drafts[date]));
  const isFocused = useIsFocused();
  const placeSticker = usePlaceSticker();
  const offerRestore = useOfferRestore();
  const [error, setError] = useState<DiaryError>();
  const [isPicking, setPicking] = useState(false);

  const line = typed ?? entry?.summary ?? "";
  const sticker = entry?.stickerId ?? null;

  function type(text: string) {
    setError(undefined);
    writing.typeLine(date, text);
  }

  async function save() {
    const result = await writing.saveLine(date);
    setError(result.ok ? undefined : result.error);
    if (!result.ok) return;
    offerRestore(result.value);
    // The card now turns to the new day, and its empty field must not read as a loss.
    if (date !== today && result.value.after)
      toast(t("today.savedTo", { date: format.day(date, "long") }));
  }

  return (
    <Card>
      <LineStatus entry={entry} typed={typed} />
      <View style={styles.line}>
        <StickerSlot id={sticker} date={date} onPress={() => setPicking(true)} />
        <View style={styles.field}>
          <Field
            bare
            wraps
            label={t("entry.line")}
            placeholder={t("today.prompt")}
            limit={LINE_LIMIT}
            autoFocus={isFocused && !entry}
            value={line}
            onChangeText={type}
            onSubmitEditing={save}
          />
        </View>
      </View>
      <StickerOffers
        date={date}
        line={line}
        body={entry?.body ?? ""}
        chosen={sticker}
        onChoose={(id) => placeSticker(date, id)}
        onShowAll={() => setPicking(true)}
      />
      {error && <Notice kind="error" message={t(`errors.${error}`)} />}
      <View style={styles.actions}>
        <Button
          kind="soft"
          label={t("today.writeMore")}
          onPress={() => openEntry(date)}
          style={styles.action}
        />
        <Button label={t("common.save")} onPress={save} style={styles.action} />
      </View>
      {entry && <EntrySummary entry={entry} />}
      {isPicking && (
        <StickerPicker
          chosen={sticker}
          onChoose={(id) => placeSticker(date, id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: -4, marginStart: -4 },
  field: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, minWidth: "45%" },
});
