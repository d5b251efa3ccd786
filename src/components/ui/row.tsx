import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type Tone } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

type Props = Omit<TouchableProps, "children"> & {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A line of a `RowCard` that can be pressed. */
export function Row({ title, detail, tone, leading, trailing, style, ...props }: Props) {
  return (
    <Touchable {...props} style={[rowStyles.row, style]}>
      {leading}
      <RowWords title={title} detail={detail} tone={tone} />
      {trailing}
    </Touchable>
  );
}

export function RowWords({ title, detail, tone }: Pick<Props, "title" | "detail" | "tone">) {
  return (
    <View style={rowStyles.words}>
      <Text tone={tone}>{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
