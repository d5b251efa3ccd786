import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { usePreload } from "./use-preload";

/** Readies what the launch left out. It shows nothing. */
export function Preload() {
  return usePreload() && <IdleAnimation />;
}

/** Reanimated sets much of itself up for its first view, which would otherwise be a landing sticker. */
function IdleAnimation() {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.hidden, style]} />;
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
