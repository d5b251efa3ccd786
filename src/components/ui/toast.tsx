import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { createCell } from "@/lib/cell";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { GUTTER, RADIUS, TOUCH } from "@/lib/theme";

import { useTextZoom } from "./measures";
import { pick, themedStyles } from "./styles";
import { Text } from "./text";
import { Touchable } from "./touchable";

const SHOWN_MS = 8000;
// With less room than this at normal text size, a toast at the bottom would cover Save.
const ROOMY_HEIGHT = 500;

type Toast = { id: number; message: string; undo?: () => void; lasting: boolean };

const shown = createCell<readonly Toast[]>([]);
let lastId = 0;

/**
 * Says what just happened, with Undo if it can be taken back. It follows the user across screens.
 * The next toast replaces it unless it is `lasting`, as the only way back to deleted words is.
 */
export function toast(message: string, undo?: () => void, { lasting = false } = {}): void {
  const current = { id: ++lastId, message, undo, lasting };
  shown.set([...shown.get().filter((other) => other.lasting && !lasting), current]);
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => dismiss(current), SHOWN_MS);
}

export function dismissToast(): void {
  shown.set([]);
}

function dismiss(current: Toast): void {
  if (shown.get().includes(current)) shown.set(shown.get().filter((other) => other !== current));
}

export function ToastHost() {
  const { t } = useI18n();
  const styles = useStyles();
  const toasts = useCell(shown, (value) => value);
  const { height } = useWindowDimensions();
  const zoom = useTextZoom();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCramped = isTyping || height / zoom < ROOMY_HEIGHT;

  function undo(current: Toast) {
    dismiss(current);
    current.undo?.();
  }

  return (
    <View
      role="status"
      pointerEvents="box-none"
      style={pick(styles, "frame", isCramped ? "top" : "bottom")}
    >
      {toasts.map((current) => (
        <View key={current.id} style={styles.toast}>
          <Text variant="label" tone="page" style={styles.message}>
            {current.message}
          </Text>
          {current.undo && (
            <Touchable onPress={() => undo(current)} style={styles.undo}>
              <Text variant="label" tone="page" style={styles.undoLabel}>
                {t("common.undo")}
              </Text>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { position: "absolute", start: GUTTER, end: GUTTER, gap: 8 },
  top: { top: 12 },
  bottom: { bottom: 12 },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: TOUCH,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 16, paddingVertical: 12 },
  undo: { minHeight: TOUCH, justifyContent: "center", paddingHorizontal: 16 },
  undoLabel: { textDecorationLine: "underline" },
}));
