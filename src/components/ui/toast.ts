import { createCell } from "@/lib/cell";
import type { Strings } from "@/lib/i18n/strings/types";
import type { Result } from "@/lib/result";

import { announce } from "./announce";

const SHOWN_MS = 8000;
const LASTING_MS = 15_000;

/** An Undo that returns a failure is offered again, beside the cause. */
type Undo = () => Promise<Result<unknown, keyof Strings["errors"]> | void> | void;

export type Toast = { id: number; message: string; undo?: Undo; lasting: boolean };

/** Oldest first. */
export const toasts = createCell<readonly Toast[]>([]);
let lastId = 0;

/**
 * Says what just happened, with Undo if it can be taken back. It follows the user across screens.
 * The next toast replaces it unless it is `lasting`, as the way back from a delete is.
 */
export function toast(message: string, undo?: Undo, { lasting = false } = {}): void {
  const current = { id: ++lastId, message, undo, lasting };
  toasts.set([...toasts.get().filter((other) => other.lasting), current]);
  announce(message);
  setTimeout(() => removeToast(current), lasting ? LASTING_MS : SHOWN_MS);
}

/** Clears every toast, and with them every pending Undo. */
export function dismissToast(): void {
  toasts.set([]);
}

export function removeToast(current: Toast): void {
  if (toasts.get().includes(current)) toasts.set(toasts.get().filter((other) => other !== current));
}
