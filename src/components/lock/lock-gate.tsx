import { useEffect, type ReactNode } from "react";
import { BackHandler, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { isDiaryInView } from "@/lib/live/in-view";
import { useVisibility } from "@/lib/live/lock";

import { useHasBeenVisible } from "../ui/concealed";
import { LockScreen } from "./lock-screen";

/** Mounts the screens after the first unlocking, and lays the lock screen over the whole window. */
export function LockGate({ children }: { children: ReactNode }) {
  const visibility = useVisibility();
  const hasBeenVisible = useHasBeenVisible();
  const isVisible = visibility === "visible";

  useEffect(() => {
    isDiaryInView.set(isVisible);
    return () => isDiaryInView.set(false);
  }, [isVisible]);

  return (
    <>
      {hasBeenVisible && children}
      {!isVisible && <Overlay isLocked={visibility === "locked"} />}
    </>
  );
}

function Overlay({ isLocked }: { isLocked: boolean }) {
  const screen = <LockScreen isLocked={isLocked} />;
  if (Platform.OS === "ios") return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  // Android's app switcher needs no cover, and a `Modal` would close the keyboard on every trip.
  if (!isLocked) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {screen}
    </Modal>
  );
}
