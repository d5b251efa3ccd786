import { createCell, watchInputs } from "../cell";
import type { Day } from "../dates";
import { createDiary } from "../diary/actions";
import { createDrafts } from "../diary/drafts";
import { createVersions } from "../diary/versions";
import { createWriting } from "../diary/writing";
import type { Entry } from "../records/entry";
import { entryOn } from "../records/months";
import { useCell, useData } from "./hooks";
import { foregrounds, now, useToday } from "./now";
import { services, store } from "./services";

export const drafts = createDrafts(services);
export const diary = createDiary(services, drafts);
export const writing = createWriting(services, diary, drafts);
export const versions = createVersions(services);

/** Set it to ask Today's line to take the focus. The line clears it once it has. */
export const isLineFocusWanted = createCell(false);

export function useEntry(date: Day): Entry | undefined {
  return useData((data) => entryOn(data.entries, date));
}

/** Follows every keystroke, so `read` must give a primitive. */
export function useDrafts<Part extends string | boolean | undefined>(read: () => Part): Part {
  return useCell(drafts, read);
}

/** The day that Today's line writes to. */
export function useWritingDay(): Day {
  const today = useToday();
  return useCell(writing.day, (held) => held) ?? today;
}

/** Turns Today's page after a pause, and lets old versions expire. */
export function startDiary(): () => void {
  const stops = [
    now.subscribe(writing.day.tick),
    foregrounds.subscribe(() => writing.day.tick({ wasAway: true })),
    watchInputs(
      [now, store],
      () => [now.get().date, Object.keys(store.get().data.versions).length > 0],
      versions.expire,
    ),
    writing.day.turnOver,
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
