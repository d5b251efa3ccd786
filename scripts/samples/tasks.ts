import { addDays } from "@/lib/dates";
import type { Task } from "@/lib/records/task";
import { listFor } from "@/lib/tasks/lists";

const TODAY = "2027-01-27";
const MADE = "2027-01-20T09:00:00.000Z";
const TITLES = [
  "Post the parcel",
  "Book the dentist",
  "Water the tomatoes",
  "Renew the passport",
  "Pay the electricity bill",
  "Return the library books",
  "Buy a birthday present",
];

let made = 0;

/** An open, undated task in Today. Each gets the next `order`, and an id from that. */
export function taskOf(fields: Partial<Task>): Task {
  const order = fields.order ?? made++;
  return {
    id: `00000000-0000-4000-9000-${String(order).padStart(12, "0")}`,
    title: "Post the parcel",
    list: "today",
    dueDate: null,
    time: null,
    notes: "",
    done: false,
    doneAt: fields.done ? MADE : null,
    reminderOffsetMin: null,
    reminderAt: null,
    notificationId: null,
    repeatDates: [],
    order,
    createdAt: MADE,
    updatedAt: MADE,
    ...fields,
  };
}

/** Made-up tasks. One in 25 is open and due from 27 January 2027 on; every third has a reminder. */
export function sampleTasks(count: number): Task[] {
  return Array.from({ length: count }, (_, order) => {
    const done = order % 25 !== 0;
    const dueDate = addDays(TODAY, done ? -Math.ceil((count - order) / 2) : order / 25);
    return taskOf({
      order,
      title: TITLES[order % TITLES.length],
      list: listFor(dueDate, TODAY),
      dueDate,
      time: order % 2 === 0 ? "16:00" : null,
      notes: order % 4 === 0 ? "The receipt is in the kitchen drawer." : "",
      done,
      doneAt: done ? `${dueDate}T17:00:00.000Z` : null,
      reminderOffsetMin: order % 3 === 0 ? 10 : null,
    });
  });
}
