import { isDay, yearOf, type Day } from "../dates";
import type { Entry } from "../records/entry";
import { entryOn, writtenMonths, type Months } from "../records/months";

/** The same date in earlier years, latest first. In a common year the 28th also shows 29 February. */
export function onThisDay(months: Months, today: Day): Entry[] {
  const days = [today.slice(8)];
  if (today.endsWith("-02-28") && !isDay(`${yearOf(today)}-02-29`)) days.unshift("29");
  return writtenMonths(months)
    .filter((month) => month.endsWith(today.slice(4, 7)) && yearOf(month) < yearOf(today))
    .reverse()
    .flatMap((month) => days.flatMap((day) => entryOn(months, `${month}-${day}`) ?? []));
}
