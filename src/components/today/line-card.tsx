import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/lib/dates";
import type { DiaryError, DiaryResult } from "@/lib/diary/actions";
import { drafts, useDrafts, useEntry, writing } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";

import { continueEntry } from "../entry/continue-entry";
import { OverflowButton } from "../entry/overflow-button";
import { useReportSave } from "../entry/use-report-save";
import { MoodRow } from "../mood/mood-row";
import { StickerOffers } from "../stickers/sticker-offers";
import { StickerPicker } from "../stickers/sticker-picker";
import { StickerSlot } from "../stickers/sticker-slot";
import { usePlaceSticker } from "../stickers/use-place-sticker";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Section } from "../ui/section";
import { EntrySummary } from "./entry-summary";
import { LineField } from "./line-field";
import { LineStatus } from "./line-status";

/** A day's line, sticker and mood: all that most days need. */
export function LineCard({ date, isToday }: { date: Day; isToday: boolean }) {
  const { t, format } = useI18n();
  const entry = useEntry(date);
  const typed = useDrafts(() => drafts.unsaved(date).summary);
  const placeSticker = usePlaceSticker({ withLine: true });
  const reportSave = useReportSave();
  const [error, setError] = useState<DiaryError>();
  const [isPicking, setPicking] = useState(false);

  const line = typed ?? entry?.summary ?? "";
  const body = entry?.body ?? "";
  const sticker = entry?.stickerId ?? null;
  const isDraft = typed !== undefined;

  function finish(result: DiaryResult) {
    setError(result.ok ? undefined : result.error);
    if (result.ok) reportSave(result.value);
  }

  function save() {
    void writing.saveLine(date).then(finish);
  }

  function pick() {
    writing.day.hold(date);
    setPicking(true);
  }

  function choose(id: string | null) {
    setError(undefined);
    void placeSticker(date, id);
  }

  return (
    <>
      <Card>
        <LineStatus date={date} isToday={isToday} isSaved={entry !== undefined} isDraft={isDraft} />
        <View style={styles.line}>
          <StickerSlot id={sticker} date={date} onPress={pick} />
          <View style={styles.field}>
            <LineField
              date={date}
              line={line}
              isNew={!entry}
              onType={() => setError(undefined)}
              onSubmit={save}
            />
          </View>
        </View>
        <OverflowButton date={date} onMoved={() => continueEntry(date, "end")} />
        <StickerOffers
          date={date}
          line={line}
          body={body}
          chosen={sticker}
          onChoose={choose}
          onShowAll={pick}
        />
        {error && <Notice kind="error" message={t(`errors.${error}`)} />}
        <View style={styles.actions}>
          <Button
            kind="soft"
            label={t("today.writeMore")}
            onPress={() => continueEntry(date, "paragraph")}
            style={styles.action}
          />
          <Button
            kind={entry && !isDraft ? "neutral" : "solid"}
            label={t("common.save")}
            onPress={save}
            style={styles.action}
          />
        </View>
        {entry && <EntrySummary entry={entry} />}
        {isPicking && (
          <StickerPicker
            date={date}
            line={line}
            body={body}
            chosen={sticker}
            onChoose={choose}
            onClose={() => setPicking(false)}
          />
        )}
      </Card>
      {/* Below the card, so that midnight does not move the line under its writer. */}
      {!isToday && (
        <Notice message={t("today.writingFor", { date: format.day(date, "long") })}>
          <Button kind="quiet" label={t("today.switchToToday")} onPress={writing.day.turnOver} />
        </Notice>
      )}
      <Section title={t("scales.mood")}>
        <MoodRow
          value={entry?.mood ?? null}
          onChange={(mood) => writing.chooseWithLine(date, { mood }).then(finish)}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: -4, marginStart: -4 },
  field: { flex: 1 },
  // Where the two do not fit side by side, Save is the one that stays above the keyboard.
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 8 },
  action: { flexGrow: 1, minWidth: "45%" },
});
