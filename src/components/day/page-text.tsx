import { use, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import type { Span } from "../diary/open-entry";
import { themedStyles } from "../ui/styles";
import { Text, type Variant } from "../ui/text";
import { RevealContext } from "./page-turner";

// Each is a view of its own, and one letter can match thousands of times in a long day.
const MOST_MARKS = 300;

/** One of a day's texts, with what a search matched in it. */
export type Marked = { text: string; spans: readonly Span[]; hasFirstMatch: boolean };

type Props = Marked & { variant?: Variant; isTitle?: boolean };

/** Text to read and select. The page scrolls to its first match, if that is the day's first. */
export function PageText({ text, spans, hasFirstMatch, variant = "prose", isTitle }: Props) {
  const styles = useStyles();
  const runs: ReactNode[] = [];
  let at = 0;
  for (const { start, end } of spans.slice(0, MOST_MARKS)) {
    runs.push(
      text.slice(at, start),
      <Text
        key={start}
        testID="page-match"
        variant={variant === "headline" ? variant : "strong"}
        tone="accentInk"
        style={styles.match}
      >
        {text.slice(start, end)}
      </Text>,
    );
    at = end;
  }

  return (
    <View>
      <Text selectable variant={variant} {...(isTitle && { role: "heading", "aria-level": 2 })}>
        {runs}
        {text.slice(at)}
      </Text>
      {hasFirstMatch && <MatchFinder lead={text.slice(0, spans[0]?.end)} variant={variant} />}
    </View>
  );
}

/** A phone cannot measure a run inside a text, so an unseen copy that ends at the match stands in. */
function MatchFinder({ lead, variant }: { lead: string; variant: Variant }) {
  const styles = useStyles();
  const reveal = use(RevealContext);
  const finder = useRef<View>(null);
  const [height, setHeight] = useState<number>();
  return (
    <View
      ref={finder}
      aria-hidden
      pointerEvents="none"
      style={[styles.finder, { height }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (height !== undefined || !finder.current) return;
        reveal(finder.current);
        setHeight(layout.height);
      }}
    >
      {height === undefined && <Text variant={variant}>{lead}</Text>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // It takes its size from the text around it.
  match: { backgroundColor: palette.wash, fontSize: undefined, lineHeight: undefined },
  finder: { position: "absolute", top: 0, start: 0, end: 0, opacity: 0 },
}));
