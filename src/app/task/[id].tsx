import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { MissingPage } from "@/components/shell/missing-page";
import { TaskEditor } from "@/components/tasks/task-editor";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { TASK_LISTS } from "@/lib/records/task";
import { findTask } from "@/lib/records/task-pages";

export default function TaskRoute() {
  const { id, list } = useLocalSearchParams<{ id: string; list?: string }>();
  if (id === "new") return <TaskEditor list={TASK_LISTS.find((known) => known === list)} />;
  return <SavedTask key={id} id={id} />;
}

// The editor keeps the task as it was opened, so it stays up while a deleted task slides away.
function SavedTask({ id }: { id: string }) {
  const { t } = useI18n();
  const [task] = useState(useData((data) => findTask(data.tasks, id)));
  return task ? <TaskEditor task={task} /> : <MissingPage message={t("tasks.gone")} />;
}
