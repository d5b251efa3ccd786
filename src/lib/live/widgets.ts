import { AppState } from "react-native";

import { watchInputs } from "../cell";
import { deviceClock, deviceRegion } from "../device/locale";
import { widgetHost } from "../device/widgets/host";
import { isLockOn } from "../lock/lock";
import { createQueue } from "../queue";
import { hasDamage } from "../store/damage";
import { buildSnapshot } from "../widgets/build";
import { readSnapshot, type WidgetHost } from "../widgets/snapshot";
import { upcoming } from "./calendar";
import { lock } from "./lock";
import { foregrounds, now } from "./now";
import { store } from "./services";

/** Keeps the work away from the first screen and from a save, and joins a run of changes. */
const DELAY_MS = 500;

/** Publishes a snapshot after every change that a widget could show. */
export function startWidgets(): () => void {
  return widgetHost ? publishOnChange(widgetHost) : () => {};
}

function publishOnChange(host: WidgetHost): () => void {
  const enqueue = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAway = AppState.currentState === "background";

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    // After a failure, the next change or return to the app tries again.
    enqueue(() => publish(host)).catch(() => undefined);
  }

  // Timers stop in the background, which is just when the widgets come into view.
  const appState = AppState.addEventListener("change", (state) => {
    isAway = state !== "active";
    if (isAway && timer !== undefined) flush();
  });
  const stopWatching = watchInputs([store, upcoming, now, foregrounds, lock], readInputs, () => {
    if (isAway) flush();
    else timer ??= setTimeout(flush, DELAY_MS);
  });

  return () => {
    clearTimeout(timer);
    appState.remove();
    stopWatching();
  };
}

function readInputs(): unknown[] {
  const { status, damage, data } = store.get();
  const { date, zone } = now.get();
  const stored = [status, damage, data.entries, data.tasks, data.settings.language];
  return [...stored, lock.get().setting, upcoming.get(), date, zone, foregrounds.get()];
}

async function publish(host: WidgetHost): Promise<void> {
  const previous = hasDamage(store.get().damage) ? await readSnapshot(host) : undefined;
  const state = store.get();
  if (state.status === "loading" || lock.get().setting === "loading") return;
  await host.publish(
    buildSnapshot({
      state,
      previous,
      isLockOn: isLockOn(lock.get()),
      calendar: upcoming.get(),
      now: deviceClock.now(),
      zone: deviceClock.zone(),
      region: deviceRegion(),
    }),
  );
}
