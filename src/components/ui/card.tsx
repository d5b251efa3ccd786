import { Children } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS } from "@/lib/theme";

import { pick, themedStyles } from "./styles";

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[pick(styles, "card", "padded"), style]} />;
}

/** A card of rows with hairlines between them. The rows bring their own padding. */
export function RowCard({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={pick(styles, { divided: index > 0 })}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
  },
  padded: { padding: 16, gap: 12 },
  divided: { borderTopWidth: 1, borderColor: palette.hairline },
}));
