import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import type { Day } from "@/lib/dates";
import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { isDiaryInView } from "@/lib/live/in-view";
import { useToday } from "@/lib/live/now";
import { changeWritingTime, reminders } from "@/lib/live/reminders";
import { store } from "@/lib/live/services";
import { DEFAULT_WRITING_TIME, isOfferDue, markOffered } from "@/lib/reminders/writing-setting";

import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** Shown once. If it gets no answer it goes by itself, at midnight or when the app is closed. */
export function WritingReminderOffer() {
  const today = useToday();
  const isDue = useCell(store, (state) => isOfferDue(state, today));
  const canAlert = useCell(reminders.status.writing, (is) => is === "askable" || is === "granted");
  const isInView = useCell(isDiaryInView, (value) => value);
  const isFocused = useIsFocused();
  const isOn = useData((data) => data.device.writingReminderTime !== undefined);
  const [shownOn, setShownOn] = useState<Day | "answered">();

  if (shownOn === undefined && isDue && canAlert && isInView && isFocused) setShownOn(today);
  if (shownOn === today && isOn) setShownOn("answered");
  return shownOn === today ? <Offer onDismiss={() => setShownOn("answered")} /> : null;
}

function Offer({ onDismiss }: { onDismiss: () => void }) {
  const { t, format } = useI18n();
  const toastFailure = useToastFailure();
  const time = format.time(DEFAULT_WRITING_TIME);
  useEffect(() => void markOffered(store), []);

  async function accept() {
    const result = await changeWritingTime(DEFAULT_WRITING_TIME);
    if (!result.ok) return toastFailure(result);
    const willAlert = reminders.status.writing.get() === "granted";
    toast(willAlert ? t("reminder.turnedOn", { time }) : t("reminder.wontAlert"));
  }

  return (
    <Notice message={t("reminder.offer")} onDismiss={onDismiss}>
      <Button kind="quiet" label={t("reminder.accept", { time })} onPress={accept} />
    </Notice>
  );
}
