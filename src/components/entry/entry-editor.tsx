import { useEffect, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { Day } from "@/lib/dates";
import type { Change, DiaryError } from "@/lib/diary/actions";
import { drafts, useEntry, writing } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { GRATITUDE_ITEMS, SCALES, type Fields } from "@/lib/records/entry";
import type { Result } from "@/lib/result";
import { BODY_LIMIT, NOTE_LIMIT } from "@/lib/text";

import { useOfferRestore } from "../diary/use-offer-restore";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { confirm } from "../ui/dialog";
import { EditorPage } from "../ui/editor-page";
import { FormField } from "../ui/form-field";
import { useLeaveGuard } from "../ui/leave-guard";
import { Section } from "../ui/section";
import { EntryDate } from "./entry-date";
import { LineAndSticker } from "./line-and-sticker";
import { ScaleField } from "./scale-field";

const GRATITUDE = Array.from({ length: GRATITUDE_ITEMS }, (_, index) => index);

/** Mount it with `key={date}`: the form starts from what that day holds. */
export function EntryEditor({ date }: { date: Day }) {
  const { t } = useI18n();
  const entry = useEntry(date);
  const today = useToday();
  const [{ values, onType }] = useState(() => writing.openForm(date));
  const form = useForm<Fields>({ defaultValues: withEveryGratitudeItem(values) });
  const hasChanges = useCell(drafts, (all) => all.drafts[date]?.form !== undefined);
  const leave = useLeaveGuard(hasChanges, () => writing.discardForm(date));
  const offerRestore = useOfferRestore();
  const [error, setError] = useState<DiaryError>();

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback(state) {
          setError(undefined);
          onType(state.values);
        },
      }),
    [subscribe, onType],
  );

  function finish(result: Result<Change, DiaryError>) {
    if (!result.ok) return setError(result.error);
    offerRestore(result.value);
    leave();
  }

  async function remove() {
    const isSure = await confirm({
      title: t("entry.deleteTitle"),
      message: t("entry.deleteMessage"),
      action: t("common.delete"),
    });
    if (isSure) finish(await writing.deleteDay(date));
  }

  const problem = error ?? (!entry && date > today ? "future" : undefined);
  return (
    <FormProvider {...form}>
      <EditorPage
        title={t(entry ? "entry.title" : "entry.newTitle")}
        error={problem && t(`errors.${problem}`)}
        onSave={async () => finish(await writing.saveForm(date))}
      >
        <EntryDate date={date} onRefuse={setError} />
        <LineAndSticker date={date} />
        <FormField
          bare
          paper
          multiline
          name="body"
          label={t("entry.body")}
          placeholder={t("entry.bodyPrompt")}
          limit={BODY_LIMIT}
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
        {entry && <Button kind="danger" label={t("common.delete")} onPress={remove} />}
      </EditorPage>
    </FormProvider>
  );
}

function withEveryGratitudeItem(values: Fields): Fields {
  return { ...values, gratitude: GRATITUDE.map((index) => values.gratitude[index] ?? "") };
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
  scales: { gap: 16 },
  reflection: { minHeight: 96 },
});
