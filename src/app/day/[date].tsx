import { useLocalSearchParams } from "expo-router";

import { DayPage } from "@/components/day/day-page";
import { MissingPage } from "@/components/shell/missing-page";
import { isDay } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";

export default function DayRoute() {
  const { t } = useI18n();
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isDay(date)) return <MissingPage message={t("entry.badDate")} />;
  return <DayPage date={date} />;
}
