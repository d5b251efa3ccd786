import { View } from "react-native";

import { RADIUS, TOUCH } from "@/lib/theme";

import { arrowKeys } from "./arrow-keys";
import { pick, themedStyles } from "./styles";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few choices. They wrap onto more rows when large text leaves no room. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} {...arrowKeys("choose")} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={pick(styles, "segment", { chosen })}
          >
            <Text variant="label" tone={chosen ? "ink" : "muted"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: RADIUS.card,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: palette.raised, borderColor: palette.hairline },
}));
