import { headline, type Entry } from "@/lib/records/entry";
import { TOUCH } from "@/lib/theme";

import { openEntry } from "../diary/open-entry";
import { ScaleDots } from "../diary/scale-dots";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** What the day holds beyond its line and sticker. */
export function EntrySummary({ entry }: { entry: Entry }) {
  const styles = useStyles();
  const rest = headline({ ...entry, summary: "" });
  if (rest === "" && entry.mood === null && entry.energy === null) return null;
  return (
    <Touchable onPress={() => openEntry(entry.date)} style={styles.summary}>
      {rest !== "" && <Text tone="muted">{rest}</Text>}
      <ScaleDots entry={entry} />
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
