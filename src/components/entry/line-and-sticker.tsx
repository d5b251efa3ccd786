import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import type { Fields } from "@/lib/records/entry";
import { LINE_LIMIT } from "@/lib/text";

import { StickerPicker } from "../stickers/sticker-picker";
import { StickerSlot } from "../stickers/sticker-slot";
import { FormField } from "../ui/form-field";

export function LineAndSticker({ date }: { date: Day }) {
  const { t } = useI18n();
  const {
    field: { value, onChange },
  } = useController<Fields, "stickerId">({ name: "stickerId" });
  const { getValues } = useFormContext<Fields>();
  // What had been written when the picker opened; nothing while it is closed.
  const [words, setWords] = useState<string>();

  return (
    <View style={styles.row}>
      <StickerSlot
        id={value}
        date={date}
        onPress={() => setWords(getValues(["summary", "body"]).join("\n"))}
      />
      <View style={styles.field}>
        <FormField
          bare
          wraps
          name="summary"
          label={t("entry.line")}
          placeholder={t("entry.linePrompt")}
          limit={LINE_LIMIT}
        />
      </View>
      {words !== undefined && (
        <StickerPicker
          text={words}
          chosen={value}
          onChoose={onChange}
          onClose={() => setWords(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, marginStart: -4 },
  field: { flex: 1 },
});
