import { createTasks } from "../tasks/actions";
import { services } from "./services";

export const tasks = createTasks(services);
