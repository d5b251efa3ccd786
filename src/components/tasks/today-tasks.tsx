import { router } from "expo-router";

import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { upkeep } from "@/lib/live/tasks";
import type { Task } from "@/lib/records/task";
import { openTasksOn } from "@/lib/tasks/lists";

import { RowCard } from "../ui/card";
import { Checkable } from "../ui/checkable";
import { Row, rowStyles } from "../ui/row";
import { Section } from "../ui/section";
import { ReminderBanner } from "./reminder-banner";
import { TaskWords, useTaskFacts } from "./task-words";
import { useTaskActions } from "./use-task-actions";

/** Today is not virtualised, and its events come below. */
const SHOWN = 12;

export function TodayTasks() {
  const { t } = useI18n();
  const today = useToday();
  const pages = useData((data) => data.tasks);
  const hasUpcoming = useCell(upkeep.hasUpcoming, (value) => value);
  // After an import on a new phone, nothing else would lead to the question.
  const canAsk = useCell(upkeep.obstacle, (obstacle) => obstacle === "askable");
  const open = openTasksOn(pages, today);

  return (
    <>
      {hasUpcoming && canAsk && <ReminderBanner />}
      {open.length > 0 && (
        <Section title={t("shell.tasks")}>
          <RowCard>
            {open.slice(0, SHOWN).map((task) => (
              <TodayTask key={task.id} task={task} />
            ))}
            {open.length > SHOWN && (
              <Row
                title={t("tasks.more", { count: open.length - SHOWN })}
                tone="accentInk"
                onPress={() => router.navigate("/tasks")}
              />
            )}
          </RowCard>
        </Section>
      )}
    </>
  );
}

function TodayTask({ task }: { task: Task }) {
  const facts = useTaskFacts(task);
  const { setDone } = useTaskActions();
  return (
    <Checkable
      label={facts.spoken}
      checked={task.done}
      onChange={(done) => setDone(task.id, done)}
      style={rowStyles.row}
    >
      <TaskWords task={task} facts={facts} />
    </Checkable>
  );
}
