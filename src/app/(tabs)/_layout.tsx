import { Tabs } from "expo-router/js-tabs";

import { useReminderTaps } from "@/components/reminders/use-reminder-taps";
import { TabBar } from "@/components/shell/tab-bar";
import { usePreload } from "@/components/shell/use-preload";

export default function TabsLayout() {
  useReminderTaps();
  usePreload();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
