import type { StyleProp, ViewStyle } from "react-native";

import { RADIUS, TOUCH } from "@/lib/theme";

import { Icon, type Glyph } from "./icon";
import { pick, themedStyles } from "./styles";
import { Text, type Tone } from "./text";
import { Touchable } from "./touchable";

const TONES = {
  solid: "onAccent",
  soft: "accentInk",
  quiet: "accentInk",
  neutral: "ink",
  danger: "danger",
} satisfies Record<string, Tone>;

export type ButtonKind = keyof typeof TONES;

type Props = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: Glyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, kind = "solid", icon, disabled, style }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[pick(styles, "button", kind), style]}
    >
      {icon && <Icon icon={icon} tone={TONES[kind]} />}
      <Text variant="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: TOUCH,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  solid: { backgroundColor: palette.accent },
  soft: { backgroundColor: palette.wash },
  quiet: { paddingHorizontal: 12 },
  neutral: { backgroundColor: palette.well },
  danger: { borderWidth: 1, borderColor: palette.hairline },
  label: { flexShrink: 1, textAlign: "center" },
}));
