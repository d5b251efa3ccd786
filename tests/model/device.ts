import { eraseEverything } from "@/lib/backup/erase";
import { backupOf } from "@/lib/backup/format";
import { importBackup } from "@/lib/backup/import";
import { readBackup } from "@/lib/backup/read";
import { createSafetyCopy } from "@/lib/backup/safety-copy";
import { undoImport } from "@/lib/backup/undo";
import { writeBackup } from "@/lib/backup/write";
import { todayOn } from "@/lib/dates";
import { listImports, listVersions } from "@/lib/diary/versions";

import { createFakeCopyFolder } from "../fakes/backups";
import { openServices } from "../fakes/services";
import { createFakeStorage } from "../fakes/storage";

/** A phone with the app on it, and what a diarist can do there. Each write gives its result. */
export async function createDevice(clock) {
  const storage = createFakeStorage();
  const folder = createFakeCopyFolder();
  const heldVersions = [];
  let app, copy, undo;

  async function start() {
    app?.drafts.forget();
    app = await openServices({ storage, clock });
    app.store.subscribe(() => heldVersions.push(app.store.get().data.versions));
    copy = createSafetyCopy(app, folder);
    undo = undefined;
    await copy.check();
  }

  async function undoable(action, takeBack = app.diary.undo) {
    const result = await action;
    if (result.ok) undo = () => takeBack(result.value);
    return result;
  }

  function version(index) {
    const listed = listVersions(app.store.get().data.versions);
    return listed[index % listed.length]?.version;
  }

  await start();
  return {
    storage,
    folder,
    start,
    version,
    state: () => app.store.get(),
    /** Every state of the earlier versions since the last call. */
    takeHeldVersions: () => [...new Set(heldVersions.splice(0))],
    noRoom: () => app.noRoom,
    isOffering: () => copy.get().kind === "offered",
    writingDay: () => app.writing.day.get() ?? todayOn(clock),
    shown: (date) => app.drafts.shown(date),

    /** What a new start on sound storage would find. */
    async stored() {
      const sound = createFakeStorage(Object.fromEntries(storage.values));
      return (await openServices({ storage: sound })).store.get();
    },

    type: (date, fields) => app.drafts.type(date, fields),
    typeLine: (date, line) => app.writing.typeLine(date, line),
    flush: () => app.drafts.flush(),
    leave: () => app.drafts.leave(),
    saveLine: (date) => undoable(app.writing.saveLine(date)),
    saveAll: (date) => undoable(app.writing.saveAll(date)),
    sticker: (date, stickerId) =>
      undoable(app.writing.chooseWithLine(date, { stickerId }), (change) =>
        app.writing.undoChoice(change, { stickerId }),
      ),
    remove: (date) => undoable(app.writing.remove(date)),
    discard: (date) => undoable(app.writing.discard(date, {})),
    move: (from, to) => undoable(app.writing.move(from, to), () => app.writing.move(to, from)),
    undo: () => undo?.(),
    restore: (wanted) => undoable(app.diary.restore(wanted)),
    erase: (wanted) => app.versions.erase(wanted),

    async tick() {
      app.writing.day.tick();
      await app.versions.markSeen();
      await app.versions.expire();
    },

    export: () => writeBackup(backupOf(app.store.get().data, clock.now())),
    import: (bytes, mode) =>
      copy.checkThen(async () => importBackup(app, (await readBackup(bytes)).value, mode)),
    undoImport() {
      const [last] = listImports(app.store.get().data.versions);
      return last && undoImport(app, last.setId);
    },

    renewCopy: () => copy.renew(),
    restoreCopy: () => copy.restore(),
    declineCopy: () => copy.decline(),
    eraseAll() {
      undo = undefined;
      return eraseEverything(app.store, app.drafts, copy, { clearCache() {} });
    },
  };
}
