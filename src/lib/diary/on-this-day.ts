import { isDay, yearOf, type Day } from "../dates";
import type { Entry } from "../records/entry";
import { entryOn, type Months } from "../records/months";

/** The same date in earlier years, latest first. */
export function onThisDay(months: Months, today: Day): Entry[] {
  return inOtherYears(months, today).filter(({ date }) => date < today);
}

/** The same date in other years, latest first. In a common year the 28th also shows 29 February. */
export function inOtherYears(months: Months, date: Day): Entry[] {
  const days = [date.slice(8)];
  if (date.endsWith("-02-28") && !isDay(`${yearOf(date)}-02-29`)) days.unshift("29");
  const monthOfYear = date.slice(4, 7);
  return Object.keys(months)
    .filter((month) => month.endsWith(monthOfYear) && !date.startsWith(month))
    .sort()
    .reverse()
    .flatMap((month) => days.flatMap((day) => entryOn(months, `${month}-${day}`) ?? []));
}
