import type { Found, Matches } from "./find";

/** Best first. */
export const MATCH_KINDS = ["exact", "close", "inside"] as const;

export type MatchKind = (typeof MATCH_KINDS)[number];

/** The matches on show, and how many days there are of each kind. */
export type Results = Matches & {
  /** None while close matches are awaited. */
  kind: MatchKind | undefined;
  counts: Record<MatchKind, number>;
};

/** The chosen kind of match if there is any of it, and else the best, among one sticker's days. */
export function resultsOf(
  found: Found,
  { stickerId, kind: chosen }: { stickerId: string | null; kind?: MatchKind },
): Results {
  function daysOf(kind: MatchKind) {
    const days = found[kind]?.days ?? [];
    return stickerId === null ? days : days.filter((day) => day.stickerId === stickerId);
  }
  const days = { exact: daysOf("exact"), close: daysOf("close"), inside: daysOf("inside") };
  const counts = { exact: days.exact.length, close: days.close.length, inside: days.inside.length };
  if (counts.exact === 0 && !found.close) return { kind: undefined, days: [], terms: [], counts };
  const kind = [chosen, ...MATCH_KINDS].find((each) => each && counts[each] > 0) ?? "exact";
  return { kind, days: days[kind], terms: found[kind]?.terms ?? [], counts };
}
