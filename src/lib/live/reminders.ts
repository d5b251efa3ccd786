import type { Time } from "../dates";
import { deviceRegion } from "../device/locale";
import { deviceNotifier } from "../device/notifier";
import { createFormat } from "../i18n/format";
import type { Subject } from "../reminders/notifier";
import { createReminderSync } from "../reminders/sync";
import { setWritingTime } from "../reminders/writing-setting";
import { whenDiaryInView } from "./in-view";
import { foregrounds, now } from "./now";
import { services, store } from "./services";
import { presentTranslator } from "./settings";

export const reminders = createReminderSync(services, deviceNotifier, () => ({
  t: presentTranslator(),
  format: createFormat(store.get().data.settings.language, deviceRegion()),
}));

export function startReminders(): () => void {
  const stops = [
    reminders.watch(),
    now.subscribe(reminders.sync),
    foregrounds.subscribe(reminders.refresh),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Turning the writing reminder on also asks for permission. `undefined` turns it off. */
export async function changeWritingTime(time: Time | undefined) {
  const wasOff = store.get().data.device.writingReminderTime === undefined;
  const result = await setWritingTime(store, time);
  if (result.ok && wasOff && time !== undefined) await reminders.askPermission();
  return result;
}

/** Reports a tapped notification once no splash or lock covers the diary. Of several, the last. */
export function watchReminderTaps(onTap: (subject: Subject) => void): () => void {
  let latest: Subject | undefined;
  const stop = deviceNotifier.listen(async (subject) => {
    latest = subject;
    await whenDiaryInView();
    if (latest === subject) onTap(subject);
  });
  return () => {
    latest = undefined;
    stop();
  };
}
