import { TOUCH } from "@/lib/theme";

import { Icon, type Glyph } from "./icon";
import { pick, themedStyles } from "./styles";
import type { Tone } from "./text";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  icon: Glyph;
  onPress: () => void;
  tone?: Tone;
  /** The screen's main action. */
  solid?: boolean;
  disabled?: boolean;
};

export function IconButton({ label, icon, onPress, tone, solid = false, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={pick(styles, "button", { solid })}
    >
      <Icon icon={icon} tone={solid ? "onAccent" : tone} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  solid: { backgroundColor: palette.accent },
}));
