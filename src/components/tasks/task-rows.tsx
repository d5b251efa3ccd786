import { FlashList } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { reminders } from "@/lib/live/reminders";
import type { Task, TaskList } from "@/lib/records/task";
import { countDoneIn, doneTasksIn, openTasksOn } from "@/lib/tasks/lists";
import { GUTTER } from "@/lib/theme";

import { ReminderBanner } from "../reminders/reminder-banner";
import { DamageNotice } from "../shell/damage-notice";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";
import { LONG_LIST } from "../ui/long-list";
import { Row } from "../ui/row";
import { TaskRow } from "./task-row";

/** One list: its open tasks, and then the done ones behind a heading that folds them away. */
export function TaskRows({ list }: { list: TaskList }) {
  const { t } = useI18n();
  const today = useToday();
  const pages = useData((data) => data.tasks);
  const hasUpcoming = useCell(reminders.hasUpcomingTask, (value) => value);
  const [showsDone, setShowsDone] = useState(false);

  const open = openTasksOn(pages, today, list);
  const total = countDoneIn(pages, list);
  const rows: (Task | "empty" | "done")[] = [
    ...(open.length > 0 ? open : ["empty" as const]),
    ...(total > 0 ? ["done" as const] : []),
    ...(showsDone ? doneTasksIn(pages, list) : []),
  ];

  return (
    <FlashList
      {...LONG_LIST}
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : `task ${row.id}`)}
      getItemType={(row) => (typeof row === "string" ? row : "task")}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View>
          <DamageNotice />
          {hasUpcoming && <ReminderBanner kind="task" style={styles.banner} />}
        </View>
      }
      renderItem={({ item: row }) => {
        if (row === "empty") {
          return (
            <EmptyState sticker="tea" title={t("tasks.empty")} message={t("tasks.emptyHint")} />
          );
        }
        if (row !== "done") return <TaskRow task={row} />;
        return (
          <Row
            aria-expanded={showsDone}
            title={t("tasks.doneGroup", { total })}
            tone="muted"
            leading={<Icon icon={showsDone ? ChevronDown : ChevronRight} tone="muted" size={24} />}
            onPress={() => setShowsDone(!showsDone)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 88 },
  banner: { marginBottom: 12 },
});
