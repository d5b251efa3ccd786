import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Scope } from "@/lib/calendar/edit";
import type { CalendarError, WriteResult } from "@/lib/calendar/writes";
import { reloadCalendar } from "@/lib/live/calendar";
import { useI18n } from "@/lib/live/i18n";

import { useLeaveGuard } from "../ui/leave-guard";
import { tellShortfall } from "./questions";

type Action = "saving" | "deleting";

type Request = {
  action: Action;
  /** Resolves with `undefined` if the user backs out. */
  askScope?: () => Promise<Scope | undefined>;
  run: (scope: Scope) => Promise<WriteResult>;
  onDone?: () => void;
};

/**
 * Runs an editor's one write and then leaves. A write cannot be called back, so the editor cannot
 * be left while it is `busy`.
 */
export function useEventWrite(hasChanges: boolean) {
  const i18n = useI18n();
  const [stage, setStage] = useState<"editing" | Action | "done">("editing");
  const [error, setError] = useState<CalendarError>();
  // A second tap can come before the first has rendered.
  const hasBegun = useRef(false);
  const busy = stage === "saving" || stage === "deleting" ? stage : undefined;

  const leave = useLeaveGuard(hasChanges && stage === "editing");
  usePreventRemove(busy !== undefined, () => {});
  const leaveWhenDone = useEffectEvent(leave);
  useEffect(() => {
    if (stage === "done") leaveWhenDone();
  }, [stage]);

  async function attempt({ action, askScope, run, onDone }: Request): Promise<boolean> {
    const scope = askScope ? await askScope() : "one";
    if (!scope) return false;
    setError(undefined);
    setStage(action);
    const result = await run(scope);
    reloadCalendar();
    if (!result.ok) {
      setError(result.error);
      return false;
    }
    await tellShortfall(result.value, i18n);
    onDone?.();
    return true;
  }

  async function write(request: Request) {
    if (hasBegun.current) return;
    hasBegun.current = true;
    const isDone = await attempt(request);
    hasBegun.current = isDone;
    setStage(isDone ? "done" : "editing");
  }

  return { busy, error, write, leave };
}
