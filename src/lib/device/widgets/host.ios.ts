import { ExtensionStorage } from "@bacons/apple-targets";

import { APP_GROUP } from "../../identity";
import { SNAPSHOT_KEY } from "../../widgets/kinds";
import type { WidgetHost } from "../../widgets/snapshot";

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

const shared = new ExtensionStorage(APP_GROUP);

export const widgetHost: WidgetHost = {
  read: async () => shared.get(SNAPSHOT_KEY),
  async publish(snapshot) {
    shared.set(SNAPSHOT_KEY, JSON.stringify(snapshot, wellFormed));
    ExtensionStorage.reloadWidget();
  },
};

/** Swift refuses a whole document for half a surrogate pair, which an imported text can hold. */
function wellFormed(_key: string, value: unknown): unknown {
  if (typeof value !== "string") return value;
  return value.replace(SURROGATES, (units) => (units.length === 2 ? units : "\uFFFD"));
}
