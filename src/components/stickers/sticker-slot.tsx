import SmilePlus from "lucide-react-native/icons/smile-plus";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import type { Day } from "@/lib/dates";
import { tick } from "@/lib/device/haptics";
import { useI18n } from "@/lib/live/i18n";
import { spokenSticker } from "@/lib/stickers/label";

import { Icon } from "../ui/icon";
import { themedStyles } from "../ui/styles";
import { Touchable } from "../ui/touchable";
import { Sticker } from "./sticker";

type Props = { id: string | null; date: Day; size?: number; onPress: () => void };

/** The day's sticker, or the place for one. A new sticker is pressed down onto the page. */
export function StickerSlot({ id, date, size = 76, onPress }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const landing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const shown = useRef(id);

  useEffect(() => {
    if (id === shown.current) return;
    shown.current = id;
    if (id === null || isMotionReduced) return;
    tick();
    scale.set(
      withSequence(
        withTiming(1.35, { duration: 0 }),
        withTiming(0.92, { duration: 130 }),
        withSpring(1, { duration: 260, dampingRatio: 0.5 }),
      ),
    );
  }, [id, isMotionReduced, scale]);

  return (
    <Touchable
      aria-label={id ? `${t("stickers.choose")}, ${spokenSticker(t, id)}` : t("stickers.choose")}
      onPress={onPress}
      style={[styles.slot, { width: size, height: size }]}
    >
      {id ? (
        <Animated.View style={landing}>
          <Sticker id={id} size={size} date={date} />
        </Animated.View>
      ) : (
        <View style={[styles.outline, { width: size - 12, height: size - 12, borderRadius: size }]}>
          <Icon icon={SmilePlus} tone="muted" size={26} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: { alignItems: "center", justifyContent: "center" },
  outline: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.muted,
  },
}));
