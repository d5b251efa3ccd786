import type { WidgetHost } from "@/lib/widgets/snapshot";

/** A browser has no widgets. */
export const widgetHost: WidgetHost | undefined = undefined;
