import { useEffect } from "react";

import { useI18n } from "@/lib/live/i18n";
import { noRoomQuestion } from "@/lib/live/services";

import { confirm } from "../ui/dialog";

/** Asks for the store, whichever feature's write has no room for its earlier version. */
export function NoRoomQuestion() {
  const { t } = useI18n();
  useEffect(
    () =>
      noRoomQuestion.subscribe(() => {
        const answer = noRoomQuestion.get();
        void confirm({
          title: t("versions.noRoomTitle"),
          message: t("versions.noRoomMessage"),
          action: t("versions.goOn"),
        }).then(answer);
      }),
    [t],
  );
  return null;
}
