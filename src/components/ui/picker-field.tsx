import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { RADIUS } from "@/lib/theme";

import { Icon, type Glyph } from "./icon";
import { IconButton } from "./icon-button";
import { Labelled } from "./labelled";
import { pick, themedStyles } from "./styles";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  /** The present choice in words, if there is one. */
  value: string | undefined;
  icon: Glyph;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like a field and opens a picker. */
export function PickerField({ label, value, icon, error, onPress, onClear }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const words = value ?? t("common.none");
  return (
    <Labelled label={label} error={error}>
      <View style={pick(styles, "box", { invalid: error !== undefined })}>
        <Touchable aria-label={`${label}, ${words}`} onPress={onPress} style={styles.opener}>
          <Icon icon={icon} tone="muted" />
          <Text tone={value === undefined ? "muted" : "ink"} style={styles.value}>
            {words}
          </Text>
        </Touchable>
        {onClear && value !== undefined && (
          <IconButton
            label={t("common.clear", { label })}
            icon={X}
            tone="muted"
            onPress={onClear}
          />
        )}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.well,
  },
  invalid: { borderColor: palette.danger },
  opener: {
    flex: 1,
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  value: { flex: 1 },
}));
