import "expo-router/entry";
import { registerWidgetTask } from "@/lib/device/widgets/task";

registerWidgetTask();
