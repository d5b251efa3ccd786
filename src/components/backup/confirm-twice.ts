import type { Translate } from "@/lib/i18n/translate";

import { confirm } from "../ui/dialog";

type Question = Parameters<typeof confirm>[0];

/** The question, and then "Are you sure?" with its own words. */
export async function confirmTwice(
  t: Translate,
  first: Question,
  last: Omit<Question, "title">,
): Promise<boolean> {
  return (await confirm(first)) && confirm({ title: t("backup.sureTitle"), ...last });
}
