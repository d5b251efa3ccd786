import "expo-router/entry";
import { registerWidgetTask } from "@/widgets/task";

registerWidgetTask();
