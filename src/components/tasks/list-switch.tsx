import { useI18n } from "@/lib/live/i18n";
import { TASK_LISTS, type TaskList } from "@/lib/records/task";

import { Segmented } from "../ui/segmented";

type Props = { value: TaskList; onChange: (list: TaskList) => void };

export function ListSwitch({ value, onChange }: Props) {
  const { t } = useI18n();
  const options = TASK_LISTS.map((list) => ({ value: list, label: t(`tasks.${list}`) }));
  return <Segmented label={t("tasks.list")} options={options} value={value} onChange={onChange} />;
}
