import { useController } from "react-hook-form";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { spokenStep, stepWord } from "@/lib/diary/labels";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";
import { STEPS, type Fields, type Scale } from "@/lib/records/fields";
import { RADIUS, TOUCH } from "@/lib/theme";

import { MoodRow } from "../mood/mood-row";
import { pick, themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const DOT_BOX = 28;

/** Five steps, each with a word. Pressing the chosen step clears it. */
export function ScaleField({ scale }: { scale: Scale }) {
  const { t } = useI18n();
  const { palette } = useTheme();
  const styles = useStyles();
  const {
    field: { value, onChange },
  } = useController<Fields, Scale>({ name: scale });

  return (
    <View style={styles.scale}>
      <View style={styles.words}>
        <Text variant="label">{t(`scales.${scale}`)}</Text>
        <Text variant={value ? "label" : "caption"} tone={value ? "accentInk" : "muted"}>
          {value
            ? stepWord(t, scale, value)
            : `${stepWord(t, scale, 1)} – ${stepWord(t, scale, 5)}`}
        </Text>
      </View>
      {scale === "mood" ? (
        <MoodRow value={value} onChange={onChange} />
      ) : (
        <View role="group" aria-label={t(`scales.${scale}`)} style={styles.steps}>
          {STEPS.map((step) => (
            <Touchable
              key={step}
              aria-label={`${spokenStep(t, scale, step)}, ${stepWord(t, scale, step)}`}
              pressed={step === value}
              onPress={() => onChange(step === value ? null : step)}
              style={pick(styles, "step", { chosen: step === value })}
            >
              <Svg aria-hidden width={DOT_BOX} height={DOT_BOX}>
                <Circle
                  cx={DOT_BOX / 2}
                  cy={DOT_BOX / 2}
                  r={2 + step * 2}
                  fill={palette.muted}
                  opacity={value === null || step === value ? 1 : 0.35}
                />
              </Svg>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: { gap: 6 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  steps: { flexDirection: "row", borderRadius: RADIUS.card, backgroundColor: palette.well },
  step: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.accent },
}));
