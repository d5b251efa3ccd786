import { useState } from "react";

import type { DeviceNotes } from "../records/settings";
import { ok } from "../result";
import { store } from "./services";

export type DiaryView = NonNullable<DeviceNotes["diaryView"]>;

/** The Diary tab's view, as it was last left. It changes at once, even if it cannot be stored. */
export function useDiaryView(): [DiaryView, (view: DiaryView) => void] {
  const [view, setView] = useState(() => store.get().data.device.diaryView ?? "timeline");
  function change(chosen: DiaryView) {
    setView(chosen);
    void store.update((next) => {
      next.device.diaryView = chosen;
      return ok(undefined);
    });
  }
  return [view, change];
}
