import { Platform, View } from "react-native";

import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { lock } from "@/lib/live/lock";
import { isLockOn } from "@/lib/lock/lock";

import { CheckRow } from "../ui/check-row";
import { rowStyles, RowWords } from "../ui/row";
import { tell } from "../ui/tell";

/** The lock's switch, as a row of a `RowCard`. */
export function LockRow() {
  const { t } = useI18n();
  const isOn = useCell(lock, isLockOn);

  async function turn(on: boolean) {
    const result = await lock.turn(on, t(on ? "lock.turnOnPrompt" : "lock.turnOffPrompt"));
    if (result.ok || result.error === "cancelled") return;
    await tell(t, t(on ? "lock.stillOff" : "lock.stillOn"), t(`lock.${result.error}`));
  }

  if (Platform.OS === "web") {
    return (
      <View style={rowStyles.row}>
        <RowWords title={t("lock.title")} detail={t("lock.needsPhone")} />
      </View>
    );
  }
  return (
    <CheckRow
      title={t("lock.title")}
      detail={t(Platform.OS === "android" ? "lock.aboutAndroid" : "lock.about")}
      checked={isOn}
      onChange={turn}
    />
  );
}
