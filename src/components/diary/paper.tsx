import { View, type ViewProps } from "react-native";

import { RADIUS } from "@/lib/theme";

import { themedStyles } from "../ui/styles";

const RINGS = Array.from({ length: 12 }, (_, index) => index);

/** A leaf of the wire-bound diary. Months and days are both written on it. */
export function Paper({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.paper, style]}>
      <View style={styles.binding}>
        {RINGS.map((ring) => (
          <View key={ring} style={styles.hole}>
            <View style={styles.wire} />
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  paper: {
    marginTop: 12,
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: palette.hairline,
  },
  binding: { flexDirection: "row", justifyContent: "space-evenly", paddingTop: 7 },
  hole: { width: 9, height: 9, borderRadius: 5, backgroundColor: palette.hairline },
  wire: {
    width: 3,
    height: 19,
    marginTop: -13,
    alignSelf: "center",
    borderRadius: 2,
    backgroundColor: palette.muted,
  },
}));
