import { useEffect } from "react";

import { createCell } from "../cell";
import type { Entry } from "../records/entry";
import { allEntries, type Months } from "../records/months";
import { findDays, type Found } from "../search/find";
import { runInSlices } from "../search/slices";
import { createWordIndex } from "../search/word-index";
import { termsOf } from "../search/words";
import { stickerName } from "../stickers/label";
import { useCell } from "./hooks";
import { useI18n } from "./i18n";

// So few are read on the spot, and the results stay on screen across a save.
const READ_AT_ONCE = 3;

const index = createWordIndex();
const preparations = createCell(0);

/** Reads the diary for search, in slices, for as long as `isWanted`. */
export function usePrepareSearch(months: Months, isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return;
    return runInSlices(index.follow(allEntries(months)), () =>
      preparations.set(preparations.get() + 1),
    );
  }, [months, isWanted]);
}

/** Those of the entries that match. It is `undefined` until they have been prepared. */
export function useSearch(entries: readonly Entry[], query: string): Found | undefined {
  const { t } = useI18n();
  const isBlank = termsOf(query).length === 0;
  const isReady = useCell(
    preparations,
    () => isBlank || index.unread(entries).length <= READ_AT_ONCE,
  );
  if (!isReady) return undefined;
  if (isBlank) return { entries, terms: [], isClose: false };
  return findDays(index, entries, query, (id) => stickerName(t, id));
}
