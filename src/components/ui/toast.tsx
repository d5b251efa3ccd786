import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { createCell } from "@/lib/cell";
import { useCell } from "@/lib/live/hooks";
import { useLook } from "@/lib/live/look";
import { GUTTER, RADIUS, TOUCH } from "@/lib/theme";

import { pick, themedStyles } from "./styles";
import { Text } from "./text";
import { Touchable } from "./touchable";

const SHOWN_MS = 8000;

const shown = createCell<{ message: string; undo?: () => void } | undefined>(undefined);

/** Says what just happened, with Undo if it can be taken back. It follows the user across screens. */
export function toast(message: string, undo?: () => void): void {
  const current = { message, undo };
  shown.set(current);
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => shown.get() === current && dismissToast(), SHOWN_MS);
}

export function dismissToast(): void {
  shown.set(undefined);
}

export function ToastHost() {
  const { t } = useLook();
  const styles = useStyles();
  const current = useCell(shown, (value) => value);
  // Above the keyboard it would cover Save, so it goes over the title.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  function undo() {
    dismissToast();
    current?.undo?.();
  }

  return (
    <View
      role="status"
      pointerEvents="box-none"
      style={pick(styles, "frame", isTyping ? "top" : "bottom")}
    >
      {current && (
        <View style={styles.toast}>
          <Text variant="label" tone="page" style={styles.message}>
            {current.message}
          </Text>
          {current.undo && (
            <Touchable onPress={undo} style={styles.undo}>
              <Text variant="label" tone="page" style={styles.undoLabel}>
                {t("common.undo")}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { position: "absolute", start: GUTTER, end: GUTTER },
  top: { top: 12 },
  bottom: { bottom: 12 },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: TOUCH,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
  },
  message: { flex: 1, minWidth: "55%", paddingHorizontal: 16, paddingVertical: 12 },
  undo: { minHeight: TOUCH, justifyContent: "center", paddingHorizontal: 16 },
  undoLabel: { textDecorationLine: "underline" },
}));
