import { Stack } from "expo-router";
import { Platform } from "react-native";

import { Gate } from "@/components/shell/gate";
import { Providers } from "@/components/shell/providers";

export { CrashPage as ErrorBoundary } from "@/components/shell/crash-page";

// A link straight into an editor still has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

// A browser would take the screen behind a plain modal out of layout, and its list would lose its place.
const EDITOR = { presentation: Platform.OS === "web" ? "transparentModal" : "modal" } as const;

export default function RootLayout() {
  return (
    <Providers>
      <Gate>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="entry/[date]" options={EDITOR} />
          <Stack.Screen name="task/[id]" options={EDITOR} />
          <Stack.Screen name="event/[id]" options={EDITOR} />
        </Stack>
      </Gate>
    </Providers>
  );
}
