import { useI18n } from "@/lib/live/i18n";
import { tasks } from "@/lib/live/tasks";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

/** Ticking and deleting both take a row out of sight, so both offer Undo. */
export function useTaskActions() {
  const { t } = useI18n();
  const toastFailure = useToastFailure();

  async function setDone(id: string, done: boolean): Promise<void> {
    const result = await tasks.setDone(id, done);
    if (!result.ok) return toastFailure(result);
    if (done) toast(t("tasks.ticked"), () => void tasks.setDone(id, false).then(toastFailure));
  }

  /** Says whether the task is gone. */
  async function remove(id: string): Promise<boolean> {
    const result = await tasks.remove(id);
    toastFailure(result);
    const task = result.ok && result.value;
    if (task) toast(t("tasks.deleted"), () => void tasks.restore(task).then(toastFailure));
    return result.ok;
  }

  return { setDone, remove };
}
