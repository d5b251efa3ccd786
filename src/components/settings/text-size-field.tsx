import { Slider } from "@expo/ui/community/slider";
import { StyleSheet, View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";
import { nearestTextScale, TEXT_SCALE } from "@/lib/records/settings";
import { TOUCH } from "@/lib/theme";

import { Text } from "../ui/text";
import { SliderFrame } from "./slider-frame";

type Props = { value: number; onChange: (value: number) => void };

export function TextSizeField({ value, onChange }: Props) {
  const { t } = useI18n();
  const { palette } = useTheme();
  const label = t("settings.textSize");
  const words = t("settings.percent", { percent: Math.round(value * 100) });

  function change(wanted: number) {
    onChange(nearestTextScale(wanted));
  }

  return (
    <View>
      <View style={styles.line}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="label">{words}</Text>
      </View>
      <SliderFrame
        label={label}
        words={words}
        onStep={(direction) => change(value + direction * TEXT_SCALE.step)}
      >
        <Slider
          value={value}
          minimumValue={TEXT_SCALE.min}
          maximumValue={TEXT_SCALE.max}
          step={TEXT_SCALE.step}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.hairline}
          thumbTintColor={palette.accent}
          onValueChange={change}
          style={styles.slider}
        />
      </SliderFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  slider: { width: "100%", minHeight: TOUCH, margin: 0 },
});
