import type { ReactNode } from "react";
import { View } from "react-native";

import { spokenStep, stepWord } from "@/lib/diary/labels";
import { useI18n } from "@/lib/live/i18n";
import { STEPS, type Scale, type Step } from "@/lib/records/fields";
import { RADIUS, TOUCH } from "@/lib/theme";

import { pick, themedStyles } from "../ui/styles";
import { Touchable } from "../ui/touchable";

type Props = {
  scale: Scale;
  value: Step | null;
  onChange: (step: Step | null) => void;
  drawStep: (step: Step) => ReactNode;
  /** The steps lie in a track, and not straight on the page. */
  inWell?: boolean;
};

/** A scale's five steps. Pressing the chosen one clears it. */
export function StepRow({ scale, value, onChange, drawStep, inWell = false }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t(`scales.${scale}`)} style={pick(styles, "row", { inWell })}>
      {STEPS.map((step) => {
        const chosen = step === value;
        return (
          <Touchable
            key={step}
            aria-label={`${spokenStep(t, scale, step)}, ${stepWord(t, scale, step)}`}
            pressed={chosen}
            onPress={() => onChange(chosen ? null : step)}
            style={pick(styles, "step", { chosen, chosenInWell: chosen && inWell })}
          >
            {drawStep(step)}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row" },
  inWell: { borderRadius: RADIUS.card, backgroundColor: palette.well },
  step: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: palette.wash, borderColor: palette.accent },
  chosenInWell: { backgroundColor: palette.card },
}));
