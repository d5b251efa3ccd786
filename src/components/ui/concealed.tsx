import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useVisibility } from "@/lib/live/lock";

import { pick } from "./styles";

/**
 * Keeps its children from being seen, touched or spoken while the diary is covered or locked. They
 * stay mounted, so unsaved text stays. Each screen and each layer needs its own, because the phone
 * shows editors and layers outside their parent's view.
 */
export function Concealed({ children }: { children: ReactNode }) {
  const visibility = useVisibility();
  const hidden = visibility !== "visible";
  return (
    <View
      collapsable={false}
      aria-hidden={hidden}
      pointerEvents={visibility === "locked" ? "none" : "box-none"}
      style={pick(styles, "frame", { hidden })}
    >
      {children}
    </View>
  );
}

/** Whatever opens last lies on top, so something new waits for this and stays under the lock screen. */
export function useHasBeenVisible(): boolean {
  const isVisible = useVisibility() === "visible";
  const [hasBeen, setHasBeen] = useState(isVisible);
  if (isVisible && !hasBeen) setHasBeen(true);
  return hasBeen;
}

const styles = StyleSheet.create({ frame: { flex: 1 }, hidden: { opacity: 0 } });
