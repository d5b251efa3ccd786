import { router, useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ListSwitch } from "@/components/tasks/list-switch";
import { TaskRows } from "@/components/tasks/task-rows";
import { IconButton } from "@/components/ui/icon-button";
import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useI18n } from "@/lib/live/i18n";
import { TASK_LISTS, type TaskList } from "@/lib/records/task";
import { GUTTER } from "@/lib/theme";

export default function TasksRoute() {
  const { t } = useI18n();
  const params = useLocalSearchParams<{ list?: string }>();
  // A link can name a list. The tab bar names none, and comes back to the last one.
  const named = TASK_LISTS.find((known) => known === params.list);
  const [list, setList] = useState<TaskList>(named ?? "today");
  if (named && named !== list) setList(named);

  return (
    <Page>
      <PageHeader title={t("shell.tasks")}>
        <IconButton
          solid
          label={t("tasks.add")}
          icon={Plus}
          onPress={() => router.navigate({ pathname: "/task/[id]", params: { id: "new", list } })}
        />
      </PageHeader>
      <View style={styles.lists}>
        <ListSwitch value={list} onChange={(chosen) => router.setParams({ list: chosen })} />
      </View>
      <TaskRows key={list} list={list} />
    </Page>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
});
