import { router } from "expo-router";

import { whenDiaryInView } from "@/lib/live/in-view";
import { WIDGET_KINDS, WIDGET_PATHS, widgetLink } from "@/lib/widgets/kinds";

/** The link that starts the app needs no waiting: its screen mounts only once the diary is unlocked. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return initial ? path : whenDiaryInView().then(() => followLink(path));
}

/** The router would close an open editor for a widget's link without asking about unsaved text. */
function followLink(path: string): string | null {
  const tab = WIDGET_KINDS.find((kind) => widgetLink(kind) === path);
  if (!tab || !router.canDismiss()) return path;
  router.dismissTo(WIDGET_PATHS[tab]);
  return null;
}
