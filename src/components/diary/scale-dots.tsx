import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { spokenStep } from "@/lib/diary/labels";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";
import { STEPS, type Fields, type Step } from "@/lib/records/entry";

import { Text } from "../ui/text";

const PITCH = 11;

/** An entry's mood and energy, each as five dots. Nothing if neither was recorded. */
export function ScaleDots({ entry: { mood, energy } }: { entry: Fields }) {
  if (mood === null && energy === null) return null;
  return (
    <View style={styles.scales}>
      {mood !== null && <Dots scale="mood" step={mood} />}
      {energy !== null && <Dots scale="energy" step={energy} />}
    </View>
  );
}

function Dots({ scale, step }: { scale: "mood" | "energy"; step: Step }) {
  const { t } = useI18n();
  const { palette } = useTheme();
  const colour = scale === "mood" ? palette.moods[step - 1] : palette.muted;
  return (
    <View accessible role="img" aria-label={spokenStep(t, scale, step)} style={styles.scale}>
      <Text variant="caption" tone="muted">
        {t(`scales.${scale}`)}
      </Text>
      <Svg width={PITCH * STEPS.length} height={PITCH}>
        {STEPS.map((dot) => (
          <Circle
            key={dot}
            cx={PITCH * (dot - 0.5)}
            cy={PITCH / 2}
            r={4}
            fill={dot <= step ? colour : palette.hairline}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scales: { flexDirection: "row", flexWrap: "wrap", columnGap: 16 },
  scale: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
});
