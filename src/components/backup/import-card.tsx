import { StyleSheet, View } from "react-native";

import { keepImport } from "@/lib/backup/undo";
import { wallClock } from "@/lib/dates";
import type { ListedImport } from "@/lib/diary/versions";
import { useCell } from "@/lib/live/hooks";
import { now } from "@/lib/live/now";
import { services } from "@/lib/live/services";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { confirm } from "../ui/dialog";
import { Text } from "../ui/text";
import { useToastFailure } from "../ui/use-toast-failure";
import { describeRecords } from "./describe";
import { runUndo } from "./import-flow";
import { useProgress } from "./use-progress";

/** An import that can still be undone. */
export function ImportCard({ listed: { setId, set, undo } }: { listed: ListedImport }) {
  const { tools, progress } = useProgress();
  const { t, format, working } = tools;
  const zone = useCell(now, (time) => time.zone);
  const toastFailure = useToastFailure();

  const made = wallClock(Date.parse(set.at), zone);
  const title = t(set.cause === "merge" ? "backup.done_merge" : "backup.done_replace");
  const dayCount = new Set([...undo.entries, ...undo.drafts].map(([date]) => date)).size;

  async function keep() {
    const isSure = await confirm({
      title: t("backup.keepImportTitle"),
      message: t("backup.keepImportMessage"),
      action: t("backup.keepImport"),
    });
    if (isSure) toastFailure(await keepImport(services, setId));
  }

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {`${format.day(made.date, "medium")} ${format.time(made.time)}`}
        </Text>
      </View>
      {dayCount + undo.tasks.length > 0 && (
        <Text>
          {t("backup.changed", { records: describeRecords(dayCount, undo.tasks.length, t) })}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          kind="soft"
          label={t("backup.undoImport")}
          onPress={() =>
            working(t("backup.undoing"), () => runUndo(setId, tools)).then(toastFailure)
          }
        />
        <Button kind="quiet" label={t("backup.keepImport")} onPress={keep} />
      </View>
      {progress}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
