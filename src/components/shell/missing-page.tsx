import { router } from "expo-router";

import { useI18n } from "@/lib/live/i18n";

import { Button } from "../ui/button";
import { FullPageMessage } from "./full-page-message";

/** For a link that leads nowhere. `message` can say what exactly was not found. */
export function MissingPage({ message }: { message?: string }) {
  const { t } = useI18n();
  return (
    <FullPageMessage title={t("shell.missingTitle")} message={message ?? t("shell.missing")}>
      <Button label={t("shell.goToToday")} onPress={() => router.dismissTo("/")} />
    </FullPageMessage>
  );
}
