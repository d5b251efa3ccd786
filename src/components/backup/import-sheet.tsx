import { View } from "react-native";

import type { ImportCost, Mode } from "@/lib/backup/plan";
import { wallClock } from "@/lib/dates";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { describeCost, describeDays, describeRecords } from "./describe";
import type { Preview } from "./import-flow";

type Props = { preview: Preview; onChoose: (mode: Mode) => void; onClose: () => void };

/** Each button scrolls with its text and comes after it, so no screen is too small to show the cost first. */
export function ImportSheet({ preview: { backup, costs }, onChoose, onClose }: Props) {
  const { t, format } = useI18n();
  const zone = useCell(now, (time) => time.zone);
  const draftCount = Object.keys(backup.drafts).length;
  return (
    <Sheet title={t("backup.importTitle")} onClose={onClose}>
      <View>
        <Text>
          {t("backup.holds", {
            date: format.day(wallClock(Date.parse(backup.exportedAt), zone).date, "dayMonthYear"),
            records: describeRecords(backup.entries.length, backup.tasks.length, t),
          })}
        </Text>
        {draftCount > 0 && <Text>{t("backup.drafts", { count: draftCount })}</Text>}
      </View>
      <Choice mode="merge" cost={costs.merge} onChoose={onChoose} />
      <Choice mode="replace" cost={costs.replace} onChoose={onChoose} />
      <Text variant="caption" tone="muted">
        {t("backup.canUndo")}
      </Text>
    </Sheet>
  );
}

function Choice({
  mode,
  cost,
  onChoose,
}: { mode: Mode; cost: ImportCost } & Pick<Props, "onChoose">) {
  const i18n = useI18n();
  const { t } = i18n;
  const lines = describeCost(cost, t);
  return (
    <Card role="group" aria-label={t(`backup.${mode}`)}>
      <Text tone="muted">{t(`backup.means_${mode}`)}</Text>
      {lines.length === 0 && <Text>{t("backup.costsNothing")}</Text>}
      {lines.map(({ text, days }) => (
        <View key={text}>
          <Text variant="strong">{text}</Text>
          {days && <Text variant="caption">{describeDays(days, i18n)}</Text>}
        </View>
      ))}
      <Button
        kind={mode === "merge" ? "solid" : "danger"}
        label={t(`backup.${mode}`)}
        onPress={() => onChoose(mode)}
      />
    </Card>
  );
}
