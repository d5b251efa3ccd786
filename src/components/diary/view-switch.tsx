import { StyleSheet, View } from "react-native";

import type { DiaryView } from "@/lib/live/diary-view";
import { useI18n } from "@/lib/live/i18n";
import { GUTTER } from "@/lib/theme";

import { Segmented } from "../ui/segmented";

const VIEWS = ["timeline", "calendar"] as const;

type Props = { view: DiaryView; onChange: (view: DiaryView) => void };

export function ViewSwitch({ view, onChange }: Props) {
  const { t } = useI18n();
  return (
    <View style={styles.frame}>
      <Segmented
        label={t("diary.view")}
        options={VIEWS.map((value) => ({ value, label: t(`diary.${value}`) }))}
        value={view}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
