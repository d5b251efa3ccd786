import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER } from "@/lib/theme";

import { Sticker } from "../stickers/sticker";
import { Text } from "./text";

type Props = {
  sticker?: string;
  title: string;
  /** The heading level: 1 when this is all that the page shows. */
  level?: 1 | 2;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ sticker, title, level = 2, message, children }: Props) {
  return (
    <View style={styles.empty}>
      {sticker !== undefined && <Sticker id={sticker} size={96} />}
      <Text role="heading" aria-level={level} variant="heading" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: 8, paddingHorizontal: GUTTER, paddingVertical: 32 },
  words: { maxWidth: "100%", textAlign: "center" },
  actions: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
    marginTop: 12,
  },
});
