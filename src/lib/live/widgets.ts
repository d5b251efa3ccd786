import { AppState } from "react-native";

import { widgetHost } from "@/widgets/host";

import { deviceClock, deviceRegion } from "../device/locale";
import { buildSnapshot } from "../widgets/build";
import { readSnapshot, type WidgetHost } from "../widgets/snapshot";
import { upcoming } from "./calendar";
import { foregrounds, now } from "./now";
import { store } from "./services";

/** Keeps the work away from the first screen and from a save, and joins a run of changes. */
const DELAY = 500;

/** Publishes a snapshot after every change that a widget could show. */
export function startWidgets(): () => void {
  return widgetHost ? keepFresh(widgetHost) : () => {};
}

function keepFresh(host: WidgetHost): () => void {
  let seen: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAway = AppState.currentState === "background";
  let queue = Promise.resolve();

  function check() {
    const { status, damage, data } = store.get();
    const { date, zone } = now.get();
    const stored = [status, damage, data.entries, data.tasks, data.settings.language];
    const inputs = [...stored, upcoming.get(), date, zone, foregrounds.get()];
    if (inputs.every((input, index) => input === seen[index])) return;
    seen = inputs;
    if (isAway) flush();
    else timer ??= setTimeout(flush, DELAY);
  }

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    // After a failure, the next change or return to the app tries again.
    queue = queue.then(() => publish(host)).catch(() => undefined);
  }

  // Timers stop in the background, which is just when the widgets come into view.
  const appState = AppState.addEventListener("change", (state) => {
    isAway = state !== "active";
    if (isAway && timer !== undefined) flush();
  });
  const stops = [store, upcoming, now, foregrounds].map((cell) => cell.subscribe(check));
  check();

  return () => {
    clearTimeout(timer);
    appState.remove();
    for (const stop of stops) stop();
  };
}

async function publish(host: WidgetHost): Promise<void> {
  const isDamaged = Object.keys(store.get().damage).length > 0;
  const previous = isDamaged ? await readSnapshot(host) : undefined;
  const state = store.get();
  if (state.status === "loading") return;
  await host.publish(
    buildSnapshot({
      state,
      previous,
      calendar: upcoming.get(),
      now: deviceClock.now(),
      zone: deviceClock.zone(),
      region: deviceRegion(),
    }),
  );
}
