import { useMemo } from "react";

import type { Day } from "@/lib/dates";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useCanRead } from "@/lib/live/suggestions";
import { entryOn } from "@/lib/records/months";
import { favouriteStickers } from "@/lib/stickers/favourites";
import { habitsBefore } from "@/lib/suggestions/habits";
import {
  offersFor,
  paddingFor,
  readBody,
  readLine,
  readMood,
  type Offers,
} from "@/lib/suggestions/offers";

type Writing = { date: Day; line: string; body: string };

/** The stickers to offer for a day. A body is read at each change, so pass the stored one. */
export function useSuggestions({ date, line, body }: Writing): Offers {
  const { language } = useI18n();
  const months = useData((data) => data.entries);
  const hasText = /\S/.test(line) || /\S/.test(body);
  const canRead = useCanRead(language, hasText);

  // Apart from each other, so that a key in the line repeats none of these.
  const favourites = useMemo(() => favouriteStickers(months, date), [months, date]);
  const habitsIn = useMemo(() => habitsBefore(date, months, language), [date, months, language]);
  const bodyCues = useMemo(
    () => (canRead ? readBody(body, language) : []),
    [canRead, body, language],
  );
  const moodCues = readMood(entryOn(months, date)?.mood);

  if (!canRead) {
    const isBlank = !hasText && moodCues.length === 0;
    return { suggested: [], padding: isBlank ? favourites : paddingFor("unclear", favourites) };
  }
  const cues = [...readLine(line, language), ...bodyCues, ...moodCues];
  return offersFor(cues, habitsIn(line, body), favourites);
}
