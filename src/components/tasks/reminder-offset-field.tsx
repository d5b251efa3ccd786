import type { Translate } from "@/lib/i18n/translate";
import { useI18n } from "@/lib/live/i18n";

import { SelectField } from "../ui/select-field";

const HOUR = 60;
const DAY = 24 * HOUR;
const PRESETS = [0, 1, 5, 10, 15, 30, HOUR, 2 * HOUR, DAY, 7 * DAY];

type Props = { label: string } & (
  | { allowOff: true; value: number | null; onChange: (minutes: number | null) => void }
  | { allowOff?: false; value: number; onChange: (minutes: number) => void }
);

/** How long before its task a reminder comes. An imported offset joins the presets. */
export function ReminderOffsetField(props: Props) {
  const { t } = useI18n();
  const { label, value } = props;
  const offered = [...new Set([...PRESETS, value ?? 0])]
    .sort((one, other) => one - other)
    .map((minutes) => ({ value: minutes, label: offsetInWords(minutes, t) }));

  if (!props.allowOff) {
    return (
      <SelectField label={label} options={offered} value={props.value} onChange={props.onChange} />
    );
  }
  const options = [{ value: null, label: t("tasks.reminderOff") }, ...offered];
  return <SelectField label={label} options={options} value={value} onChange={props.onChange} />;
}

function offsetInWords(minutes: number, t: Translate): string {
  if (minutes === 0) return t("tasks.onTime");
  if (minutes % DAY === 0) return t("tasks.daysBefore", { count: minutes / DAY });
  if (minutes % HOUR === 0) return t("tasks.hoursBefore", { count: minutes / HOUR });
  return t("tasks.minutesBefore", { count: minutes });
}
