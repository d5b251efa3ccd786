import { headline, type Entry } from "@/lib/records/entry";
import { TOUCH } from "@/lib/theme";

import { openDay } from "../diary/open-entry";
import { ScaleDots } from "../diary/scale-dots";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** What the day holds beyond its line, sticker and mood. */
export function EntrySummary({ entry }: { entry: Entry }) {
  const styles = useStyles();
  const rest = headline({ ...entry, summary: "" });
  if (rest === "" && entry.energy === null) return null;
  return (
    <Touchable onPress={() => openDay(entry.date)} style={styles.summary}>
      {rest !== "" && (
        <Text tone="muted" numberOfLines={3}>
          {rest}
        </Text>
      )}
      <ScaleDots entry={{ ...entry, mood: null }} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: {
    minHeight: TOUCH,
    justifyContent: "center",
    gap: 6,
    marginTop: 4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
