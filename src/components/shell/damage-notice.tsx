import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { store } from "@/lib/live/services";
import { describeDocuments } from "@/lib/store/describe";

import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Says which months or lists did not load whole. */
export function DamageNotice() {
  const { t, format } = useI18n();
  const damage = useCell(store, (state) => state.damage);

  return (["unreadable", "corrupt"] as const).map((harm) => {
    const names = Object.keys(damage).filter((name) => damage[name] === harm);
    if (names.length === 0) return null;
    const parts = describeDocuments(names, t, format);
    return (
      <Notice
        key={harm}
        kind="error"
        title={t(`storage.${harm}Title`, { parts })}
        message={t(`storage.${harm}`)}
      >
        {harm === "unreadable" && (
          <Button kind="quiet" label={t("common.tryAgain")} onPress={store.reread} />
        )}
      </Notice>
    );
  });
}
