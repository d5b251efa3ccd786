import { createTasks } from "../tasks/actions";
import { services } from "./services";

export { startReminders as startTasks } from "./reminders";

export const tasks = createTasks(services);
