import { useEffect, useEffectEvent, useState } from "react";
import { Image, Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { lock } from "@/lib/live/lock";
import type { LockFailure } from "@/lib/lock/lock";
import { GUTTER, TOUCH } from "@/lib/theme";

import { Button } from "../ui/button";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";

/** The app's sticker and one button. Without the button it is the app switcher's cover. */
export function LockScreen({ isLocked }: { isLocked: boolean }) {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View collapsable={false} style={styles.page}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER },
        ]}
      >
        <Image
          accessible
          role="img"
          aria-label={t("lock.locked")}
          source={require("../../../assets/images/splash.png")}
          fadeDuration={0}
          style={styles.sticker}
        />
        <View style={styles.controls}>{isLocked && <UnlockButton />}</View>
      </ScrollView>
    </View>
  );
}

function UnlockButton() {
  const { t } = useI18n();
  const styles = useStyles();
  const [failure, setFailure] = useState<LockFailure>();
  // Neither phone shows the prompt for an app that is not in the foreground.
  const isPromptDue = useCell(lock, (state) => state.isPromptDue && !state.departure);

  function unlock(mayTurnOff: boolean) {
    void lock
      .unlock(t("lock.unlockPrompt"), { mayTurnOff })
      .then((result) => setFailure(result.ok ? undefined : result.error));
  }

  const onPromptDue = useEffectEvent(() => unlock(false));
  useEffect(() => {
    if (isPromptDue) onPromptDue();
  }, [isPromptDue]);
  useEffect(() => Keyboard.dismiss(), []);

  const isRemoved = failure === "noScreenLock";
  return (
    <>
      <Button
        label={t(isRemoved ? "lock.open" : "lock.unlock")}
        onPress={() => unlock(isRemoved)}
        style={styles.button}
      />
      {failure !== undefined && failure !== "cancelled" && (
        <Text role="alert" aria-live="polite" tone="muted" style={styles.failure}>
          {t(isRemoved ? "lock.screenLockRemoved" : `lock.${failure}`)}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: "center", gap: 32, paddingHorizontal: GUTTER },
  sticker: { alignSelf: "center", width: 144, height: 144 },
  // The cover leaves the button's room empty, so the sticker does not move when the button comes.
  controls: { minHeight: TOUCH, alignItems: "center", gap: 16 },
  button: { minWidth: 200 },
  failure: { maxWidth: 320, textAlign: "center" },
}));
