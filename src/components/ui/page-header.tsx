import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, TOUCH } from "@/lib/theme";

import { Text } from "./text";

type Props = {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** Buttons at the end of the title's row. */
  children?: ReactNode;
};

export function PageHeader({ title, eyebrow, children }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="label" tone="muted">
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 8,
  },
  titles: { flex: 1, minHeight: TOUCH, justifyContent: "center" },
});
