import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { DialogHost } from "../ui/dialog";
import { LookProvider } from "./look-provider";

export function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LookProvider>
          {children}
          <DialogHost />
        </LookProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
