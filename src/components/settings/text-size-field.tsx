import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { nearestTextScale, TEXT_SCALE } from "@/lib/records/settings";

import { Text } from "../ui/text";
import { Slider } from "./slider";

type Props = { value: number; onChange: (value: number) => Promise<unknown> };

/** A new size lays out the page again, which moves the slider, so it waits for the finger to let go. */
export function TextSizeField({ value, onChange }: Props) {
  const { t } = useI18n();
  const [unsaved, setUnsaved] = useState<number>();
  const [isHeld, setHeld] = useState(false);
  const shown = unsaved ?? value;
  const label = t("settings.textSize");
  const words = t("settings.percent", { percent: Math.round(nearestTextScale(shown) * 100) });

  const save = useEffectEvent(onChange);
  useEffect(() => {
    if (isHeld || unsaved === undefined) return;
    void save(nearestTextScale(unsaved)).then(() =>
      setUnsaved((latest) => (latest === unsaved ? undefined : latest)),
    );
  }, [isHeld, unsaved]);

  return (
    <View>
      <View style={styles.line}>
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{words}</Text>
      </View>
      <Slider
        label={label}
        words={words}
        value={shown}
        range={TEXT_SCALE}
        onChange={setUnsaved}
        onHold={setHeld}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  label: { flex: 1 },
});
