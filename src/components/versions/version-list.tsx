import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { KEPT_DAYS, listVersions } from "@/lib/diary/versions";
import { versions } from "@/lib/live/diary";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { GUTTER } from "@/lib/theme";

import { EmptyState } from "../ui/empty-state";
import { LONG_LIST } from "../ui/long-list";
import { Text } from "../ui/text";
import { VersionCard } from "./version-card";

/** Every earlier version, newest first. */
export function VersionList() {
  const { t } = useI18n();
  const listed = listVersions(useData((data) => data.versions));
  useEffect(() => void versions.markSeen(), []);

  return (
    <FlashList
      {...LONG_LIST}
      data={listed}
      keyExtractor={({ key }) => key}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="title">
            {t("versions.title")}
          </Text>
          <Text tone="muted">{t("versions.about", { count: KEPT_DAYS })}</Text>
        </View>
      }
      ListEmptyComponent={<EmptyState sticker="writing" title={t("versions.none")} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <VersionCard listed={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 88 },
  header: { gap: 8, paddingBottom: 20 },
  item: { paddingBottom: 12 },
});
