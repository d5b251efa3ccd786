import type { Strings } from "@/lib/i18n/strings/types";
import { useI18n } from "@/lib/live/i18n";
import type { Result } from "@/lib/result";

import { toast } from "./toast";

/** For a change with no form to show its error in: says why it failed, if it did. */
export function useToastFailure(): (result: Result<unknown, keyof Strings["errors"]>) => void {
  const { t } = useI18n();
  return (result) => {
    if (!result.ok) toast(t(`errors.${result.error}`));
  };
}
