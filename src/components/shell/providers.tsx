import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { DialogHost } from "../ui/dialog";
import { AppearanceProvider } from "./appearance-provider";

export function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          {children}
          <DialogHost />
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
