import type { Drafts } from "../diary/drafts";
import type { Store } from "../store/store";
import type { Files } from "./files";
import type { SafetyCopy } from "./safety-copy";

/** "Delete all data". Reminders and widgets follow the store. */
export function eraseEverything(
  store: Store,
  drafts: Drafts,
  safetyCopy: SafetyCopy,
  files: Pick<Files, "clearCache">,
) {
  return safetyCopy.removeThen(() => {
    files.clearCache();
    drafts.forget();
    return store.erase();
  });
}
