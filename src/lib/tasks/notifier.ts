/** `askable`: the system's prompt can still be shown. `blocked`: only its settings can allow it. */
export type Permission = "granted" | "askable" | "blocked" | "unsupported";

/** What a scheduled notification remembers. Its id is its task's, and `page` is that task's page. */
export type Pending = { taskId: string; at: number; page: string };

/** The system's local notifications. */
export type Notifier = {
  /** Also sets up Android's channel, which has to exist before permission is asked. */
  prepare: (channelName: string) => Promise<Permission>;
  ask: () => Promise<void>;
  pending: () => Promise<Pending[]>;
  /** Replaces the task's earlier notification, if it has one. */
  schedule: (notification: Pending & { title: string; body: string }) => Promise<void>;
  cancel: (taskId: string) => Promise<void>;
  /** Takes the reminders that have already gone off out of the system's list. */
  clearDelivered: () => Promise<void>;
  /** Shows notifications while the app is open and reports taps, even the one that started it. */
  listen: (onTap: (taskId: string) => void) => () => void;
};
