import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DialogHost } from "../ui/dialog";
import { KeyboardProvider } from "../ui/keyboard";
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
