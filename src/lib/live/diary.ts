import type { Day } from "../dates";
import { createDiary } from "../diary/actions";
import { createDrafts } from "../diary/drafts";
import type { Entry } from "../diary/entry";
import { entryOn } from "../diary/months";
import { createWriting } from "../diary/writing";
import { useData } from "./hooks";
import { services, store } from "./services";

export const diary = createDiary(services);
export const drafts = createDrafts(store);
export const writing = createWriting(store, diary, drafts);

export function useEntry(date: Day): Entry | undefined {
  return useData((data) => entryOn(data.entries, date));
}
