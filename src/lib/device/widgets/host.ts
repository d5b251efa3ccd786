import type { WidgetHost } from "../../widgets/snapshot";

/** A browser has no widgets. */
export const widgetHost: WidgetHost | undefined = undefined;
