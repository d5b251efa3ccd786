import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useI18n } from "@/lib/live/i18n";
import { GUTTER, PAGE_WIDTH } from "@/lib/theme";

import { IconButton } from "./icon-button";
import { KeyboardAvoidingView } from "./keyboard";
import { Layer } from "./layer";
import { pick, themedStyles } from "./styles";
import { Text } from "./text";

type Props = {
  title: string;
  onClose: () => void;
  /** Keeps the full height, for content that grows and shrinks. */
  tall?: boolean;
  /** The children bring their own virtualised list, and its gutters. */
  list?: boolean;
  children: ReactNode;
};

/** A panel at the bottom of the window. It is open while it is mounted. */
export function Sheet({ title, onClose, tall = false, list = false, children }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + 32 }]}
      >
        <View style={[pick(styles, "sheet", { tall }), { paddingBottom: insets.bottom }]}>
          <View style={styles.bar}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t("common.close")} icon={X} onPress={onClose} />
          </View>
          {list ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: PAGE_WIDTH,
    alignSelf: "center",
    backgroundColor: palette.page,
    borderTopStartRadius: 20,
    borderTopEndRadius: 20,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  tall: { flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: GUTTER,
    paddingEnd: 8,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
}));
