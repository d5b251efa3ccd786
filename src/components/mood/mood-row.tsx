import { View } from "react-native";

import { spokenStep, stepWord } from "@/lib/diary/labels";
import { useI18n } from "@/lib/live/i18n";
import { STEPS, type Step } from "@/lib/records/fields";
import { RADIUS, TOUCH } from "@/lib/theme";

import { pick, themedStyles } from "../ui/styles";
import { Touchable } from "../ui/touchable";
import { MoodFace } from "./mood-face";

type Props = { value: Step | null; onChange: (mood: Step | null) => void };

/** The five faces. Pressing the chosen one clears it. */
export function MoodRow({ value, onChange }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t("scales.mood")} style={styles.row}>
      {STEPS.map((mood) => {
        const chosen = mood === value;
        return (
          <Touchable
            key={mood}
            aria-label={`${spokenStep(t, "mood", mood)}, ${stepWord(t, "mood", mood)}`}
            pressed={chosen}
            onPress={() => onChange(chosen ? null : mood)}
            style={pick(styles, "choice", { chosen })}
          >
            <MoodFace mood={mood} size={chosen ? 44 : value === null ? 38 : 32} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row" },
  choice: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: palette.wash, borderColor: palette.accent },
}));
