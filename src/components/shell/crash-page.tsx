import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { drafts } from "@/lib/live/diary";
import { useLook } from "@/lib/live/look";

import { Button } from "../ui/button";
import { FullPageMessage } from "./full-page-message";
import { LookProvider } from "./look-provider";

/** Stands in for the whole app when a screen throws. It never shows the error, which may quote the diary. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  useEffect(() => {
    SplashScreen.hide();
    void drafts.flush();
  }, []);
  return (
    <LookProvider>
      <Apology onRetry={retry} />
    </LookProvider>
  );
}

function Apology({ onRetry }: { onRetry: () => void }) {
  const { t } = useLook();
  return (
    <FullPageMessage title={t("shell.crashTitle")} message={t("shell.crash")}>
      <Button label={t("common.tryAgain")} onPress={onRetry} />
    </FullPageMessage>
  );
}
