import type { Translate } from "@/lib/i18n/translate";

import { ask } from "./dialog";

/** For what must not be missed: it stays until it is closed. */
export async function tell(t: Translate, title: string, message: string): Promise<void> {
  await ask({ title, message, choices: [], cancel: t("common.close") });
}
