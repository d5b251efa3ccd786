import { router } from "expo-router";

import { deviceRegion } from "../device/locale";
import { deviceNotifier } from "../device/notifier";
import { createFormat } from "../i18n/format";
import { translatorFor } from "../i18n/translate";
import { createTasks } from "../tasks/actions";
import { createUpkeep } from "../tasks/upkeep";
import { foregrounds, now } from "./now";
import { services, store } from "./services";

export const tasks = createTasks(services);

export const upkeep = createUpkeep(services, deviceNotifier, () => {
  const { language } = store.get().data.settings;
  return { t: translatorFor(language), format: createFormat(language, deviceRegion()) };
});

export function startTasks(): () => void {
  let stopListening: (() => void) | undefined;
  // Jobs start in the turn in which the navigator mounts, and a tap needs it mounted.
  const timer = setTimeout(() => (stopListening = deviceNotifier.listen(openTask)));
  const stops = [upkeep.watch(), now.subscribe(upkeep.sync), foregrounds.subscribe(upkeep.refresh)];
  return () => {
    clearTimeout(timer);
    stopListening?.();
    for (const stop of stops) stop();
  };
}

export function openTask(id: string): void {
  router.push({ pathname: "/task/[id]", params: { id } });
}
