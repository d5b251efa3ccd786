import type { Day } from "../dates";
import { createDiary } from "../diary/actions";
import { createDrafts } from "../diary/drafts";
import { createWriting } from "../diary/writing";
import type { Entry } from "../records/entry";
import { entryOn } from "../records/months";
import { useData } from "./hooks";
import { services, store } from "./services";

export const diary = createDiary(services);
export const drafts = createDrafts(store);
export const writing = createWriting(store, diary, drafts);

export function useEntry(date: Day): Entry | undefined {
  return useData((data) => entryOn(data.entries, date));
}
