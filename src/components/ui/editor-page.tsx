import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLook } from "@/lib/live/look";
import { GUTTER } from "@/lib/theme";

import { Button } from "./button";
import { IconButton } from "./icon-button";
import { goBack } from "./leave-guard";
import { Notice } from "./notice";
import { Page, PageScroll } from "./page";
import { Text } from "./text";
import { dismissToast } from "./toast";

type Props = {
  title: string;
  /** Left out for something that can only be read. */
  onSave?: () => void;
  /** Why the last save failed. It stays in view however far the form is scrolled. */
  error?: string;
  children: ReactNode;
};

/** A modal editor. Save sits in the bar at the top, where no keyboard can cover it. */
export function EditorPage({ title, onSave, error, children }: Props) {
  const { t } = useLook();
  // An Undo from the screen behind would change what the form has just read.
  useEffect(() => dismissToast(), []);
  return (
    <Page modal>
      <View style={styles.bar}>
        <IconButton label={t("common.close")} icon={X} onPress={goBack} />
        <Text role="heading" variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
        {onSave && <Button label={t("common.save")} onPress={onSave} />}
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <Notice kind="error" message={error} />
        </View>
      )}
      <PageScroll clearance={56}>{children}</PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingStart: 8,
    paddingEnd: GUTTER,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  error: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
