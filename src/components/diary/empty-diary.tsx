import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";

import { ImportButton } from "../backup/import-button";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { openEntry } from "./open-entry";

export function EmptyDiary() {
  const { t } = useI18n();
  const today = useToday();
  return (
    <EmptyState sticker="book" title={t("diary.empty")} message={t("diary.emptyHint")}>
      <Button label={t("diary.write")} onPress={() => openEntry(today)} />
      <ImportButton />
    </EmptyState>
  );
}
