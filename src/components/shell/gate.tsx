import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { isDiaryInView } from "@/lib/live/in-view";
import { store } from "@/lib/live/services";
import { access, openDiary, startApp } from "@/lib/live/start";

import { Button } from "../ui/button";
import { FullPageMessage } from "./full-page-message";

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the diary has loaded, and says why if it cannot be opened. */
export function Gate({ children }: { children: ReactNode }) {
  const { t } = useI18n();
  const granted = useCell(access, (value) => value);
  const status = useCell(store, (state) => state.status);
  const stage = granted === "granted" ? status : granted;
  const isWaiting = stage === "asking" || stage === "loading";

  useEffect(() => startApp(), []);
  useEffect(() => {
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting]);
  useEffect(() => {
    isDiaryInView.set(stage === "ready");
    return () => isDiaryInView.set(false);
  }, [stage]);

  if (isWaiting) return null;
  if (stage === "ready") return children;
  return (
    <FullPageMessage title={t(`shell.${stage}Title`)} message={t(`shell.${stage}`)}>
      {stage === "failed" && <Button label={t("common.tryAgain")} onPress={openDiary} />}
    </FullPageMessage>
  );
}
