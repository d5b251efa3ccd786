import type { Month } from "@/lib/dates";
import type { Months } from "@/lib/diary/months";

import { DamageNotice } from "../shell/damage-notice";
import { PageScroll } from "../ui/page";
import { Planner } from "./planner";

type Props = { months: Months; month: Month; onMonthChange: (month: Month) => void };

export function MonthPage({ months, month, onMonthChange }: Props) {
  return (
    <PageScroll>
      <DamageNotice />
      <Planner months={months} month={month} onMonthChange={onMonthChange} />
    </PageScroll>
  );
}
