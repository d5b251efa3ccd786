import { useI18n } from "@/lib/live/i18n";
import { tasks } from "@/lib/live/tasks";
import { excerpt } from "@/lib/text";

import { toast } from "../ui/toast";
import { useToastFailure } from "../ui/use-toast-failure";

const TITLE_LENGTH = 24;

/** Ticking and deleting both take a row off the screen, so both offer Undo. */
export function useTaskActions() {
  const { t } = useI18n();
  const toastFailure = useToastFailure();

  async function setDone(id: string, done: boolean): Promise<void> {
    const result = await tasks.setDone(id, done);
    if (!result.ok) return toastFailure(result);
    if (done) toast(t("tasks.ticked"), () => tasks.setDone(id, false));
  }

  /** Says whether the task is gone. */
  async function remove(id: string): Promise<boolean> {
    const result = await tasks.remove(id);
    toastFailure(result);
    const task = result.ok && result.value;
    if (task) {
      const title = excerpt(task.title, TITLE_LENGTH);
      toast(t("tasks.deleted", { title }), () => tasks.restore(task), { lasting: true });
    }
    return result.ok;
  }

  return { setDone, remove };
}
