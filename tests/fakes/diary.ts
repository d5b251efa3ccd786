import { listVersions } from "@/lib/diary/versions";
import { entryOn } from "@/lib/records/months";
import { textsOfDay } from "@/lib/records/version";

import { storedValues } from "../../scripts/samples/stored";
import { openServices } from "./services";
import { createFakeStorage } from "./storage";

/** The app without its screens, on a diary of these entries, with short ways to look at it. */
export async function openDiary(entries = [], { storage, clock } = {}) {
  storage ??= createFakeStorage(await storedValues({ entries }));
  const app = await openServices({ storage, clock });
  const listed = () => listVersions(app.store.get().data.versions);
  return {
    ...app,
    on: (date) => entryOn(app.store.get().data.entries, date),
    newestVersion: () => listed()[0].version,
    /** Each earlier version as its cause, its date and its texts, newest first. */
    earlier: () =>
      listed().map(({ set, version }) => [
        set.cause,
        version.date,
        ...textsOfDay(version).filter(Boolean),
      ]),
    async restart() {
      await app.drafts.flush();
      return openDiary([], { storage, clock: app.clock });
    },
  };
}
