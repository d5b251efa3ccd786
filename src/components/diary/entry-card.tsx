import { yearOf } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import type { Entry } from "@/lib/records/entry";
import { passagesOf } from "@/lib/search/passages";
import { stickerName } from "@/lib/stickers/label";

import { RowCard } from "../ui/card";
import { themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { EntryRow } from "./entry-row";
import { ScaleDots } from "./scale-dots";

type Props = {
  entry: Entry;
  /** What a search matched, if there is one. */
  terms: readonly string[];
};

export function EntryCard({ entry, terms }: Props) {
  const { format } = useI18n();
  const styles = useStyles();
  const isThisYear = yearOf(useToday()) === yearOf(entry.date);
  return (
    <RowCard testID="entry-card" style={styles.card}>
      <EntryRow
        entry={entry}
        when={format.title(entry.date, isThisYear ? "long" : "full")}
        words={terms.length > 0 ? <Matches entry={entry} terms={terms} /> : undefined}
      >
        <ScaleDots entry={entry} />
      </EntryRow>
    </RowCard>
  );
}

function Matches({ entry, terms }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const name = entry.stickerId === null ? "" : stickerName(t, entry.stickerId);
  return passagesOf(entry, terms, name).map((passage, line) => (
    <Text key={line} tone={line === 0 ? "ink" : "muted"}>
      {passage.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="match" variant="strong" tone="accentInk" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  ));
}

const useStyles = themedStyles((palette) => ({
  card: { marginBottom: 8 },
  // A line height of its own would shift the line that it is in.
  match: { backgroundColor: palette.wash, lineHeight: undefined },
}));
