import { router } from "expo-router";

import { WIDGET_KINDS, widgetLink } from "@/lib/widgets/kinds";

/** The router would close an open editor for a widget's link without asking about unsaved text. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  const tab = WIDGET_KINDS.find((kind) => widgetLink(kind) === path);
  if (initial || !tab || !router.canDismiss()) return path;
  router.dismissTo(`/${tab}`);
  return null;
}
