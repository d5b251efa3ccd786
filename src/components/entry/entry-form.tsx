import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { hasWords, SCALES } from "@/lib/records/fields";
import { BODY_LIMIT, NOTE_LIMIT } from "@/lib/text";

import { Card } from "../ui/card";
import { FormField } from "../ui/form-field";
import { Section } from "../ui/section";
import type { Caret } from "./continue-entry";
import { LineAndSticker } from "./line-and-sticker";
import { ScaleField } from "./scale-field";
import { GRATITUDE, useDraftForm } from "./use-draft-form";

type Props = { date: Day; caret?: Caret; onType: () => void };

/** Mount it with `key={date}`: the form starts from what that day holds. */
export function EntryForm({ date, caret, onType }: Props) {
  const { t } = useI18n();
  const { form, opening } = useDraftForm(date, caret, onType);
  const isWritten = hasWords(opening);
  const continuesBody = isWritten && caret !== undefined;
  const end = opening.body.length;
  // Held only until the field has it, so that the caret is then the writer's own.
  const [selection, setSelection] = useState(continuesBody ? { start: end, end } : undefined);

  return (
    <FormProvider {...form}>
      <LineAndSticker date={date} autoFocus={!isWritten} />
      <FormField
        bare
        paper
        multiline
        name="body"
        label={t("entry.body")}
        placeholder={t("entry.bodyPrompt")}
        limit={BODY_LIMIT}
        autoFocus={continuesBody}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onChange={() => setSelection(undefined)}
        style={styles.body}
      />
      <Card style={styles.scales}>
        {SCALES.map((scale) => (
          <ScaleField key={scale} scale={scale} />
        ))}
      </Card>
      <Section title={t("entry.gratitude")}>
        {GRATITUDE.map((index) => (
          <FormField
            key={index}
            bare
            wraps
            name={`gratitude.${index}`}
            label={t("entry.gratitudeItem", { number: index + 1 })}
            placeholder={`${index + 1}.`}
            limit={NOTE_LIMIT}
          />
        ))}
      </Section>
      <FormField
        multiline
        name="reflection"
        label={t("entry.reflection")}
        placeholder={t("entry.reflectionPrompt")}
        limit={NOTE_LIMIT}
        style={styles.reflection}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
  scales: { gap: 16 },
  reflection: { minHeight: 96 },
});
