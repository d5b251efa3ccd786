import { drafts } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";

import { Text } from "../ui/text";

/** Marks unsaved text, and warns when not even the draft could be stored. */
export function DraftMark() {
  const { t } = useI18n();
  const atRisk = useCell(drafts, (typed) => typed.atRisk);
  return (
    <Text variant="label" tone={atRisk ? "danger" : "muted"} style={{ flexShrink: 1 }}>
      {t(atRisk ? "entry.draftAtRisk" : "entry.draft")}
    </Text>
  );
}
