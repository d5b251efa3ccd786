import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { drafts } from "@/lib/live/diary";
import { useI18n } from "@/lib/live/i18n";

import { Button } from "../ui/button";
import { AppearanceProvider } from "./appearance-provider";
import { FullPageMessage } from "./full-page-message";

/** Stands in for the whole app when a screen throws. It never shows the error, which may quote the diary. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  useEffect(() => {
    SplashScreen.hide();
    void drafts.flush();
  }, []);
  return (
    <AppearanceProvider>
      <Apology onRetry={retry} />
    </AppearanceProvider>
  );
}

function Apology({ onRetry }: { onRetry: () => void }) {
  const { t } = useI18n();
  return (
    <FullPageMessage title={t("shell.crashTitle")} message={t("shell.crash")}>
      <Button label={t("common.tryAgain")} onPress={onRetry} />
    </FullPageMessage>
  );
}
