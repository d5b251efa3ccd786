import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { RADIUS } from "@/lib/theme";

import { announce } from "./announce";
import { IconButton } from "./icon-button";
import { pick, themedStyles } from "./styles";
import { Text } from "./text";

type Props = {
  kind?: "info" | "error";
  title?: string;
  message: string;
  onDismiss?: () => void;
  /** Buttons, usually of the quiet kind. */
  children?: ReactNode;
};

export function Notice({ kind = "info", title, message, onDismiss, children }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const tone = kind === "error" ? "danger" : "ink";

  useEffect(() => {
    if (kind === "error") announce(title ?? message);
  }, [kind, title, message]);

  return (
    <View role={kind === "error" ? "alert" : undefined} style={pick(styles, "notice", kind)}>
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="strong" tone={tone} style={onDismiss && styles.besideDismiss}>
            {title}
          </Text>
        )}
        <Text
          tone={title === undefined ? tone : "ink"}
          style={onDismiss && title === undefined && styles.besideDismiss}
        >
          {message}
        </Text>
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton label={t("common.dismiss")} icon={X} tone="muted" onPress={onDismiss} />
        </View>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { borderRadius: RADIUS.card, borderWidth: 1 },
  info: { backgroundColor: palette.well, borderColor: palette.hairline },
  error: { backgroundColor: palette.card, borderColor: palette.danger },
  dismiss: { position: "absolute", top: 0, end: 0 },
  besideDismiss: { marginEnd: 28 },
  words: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", marginTop: -8, paddingHorizontal: 4 },
}));
