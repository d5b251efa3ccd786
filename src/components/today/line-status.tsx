import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import type { Entry } from "@/lib/records/entry";

import { DraftMark } from "../diary/draft-mark";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { useAnnouncement } from "../ui/use-announcement";

type Props = { entry: Entry | undefined; typed: string | undefined };

/** Always one line high, so that nothing below it moves. "Saved" means that storage has it. */
export function LineStatus({ entry, typed }: Props) {
  const { t } = useI18n();
  const isDraft = typed !== undefined && typed.trim() !== (entry?.summary ?? "");
  useAnnouncement(entry && !isDraft ? t("common.saved") : undefined);
  return (
    <View aria-live="polite" style={styles.status}>
      {isDraft ? (
        <DraftMark />
      ) : (
        <>
          {entry && <Icon icon={Check} tone="muted" size={16} />}
          <Text variant="label" tone="muted" style={styles.words}>
            {t(entry ? "common.saved" : "today.nothingYet")}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 4 },
  words: { flexShrink: 1 },
});
