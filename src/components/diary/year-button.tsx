import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import { useState } from "react";

import { useI18n } from "@/lib/live/i18n";
import type { Months } from "@/lib/records/months";

import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { usePageWidth, useTextZoom } from "../ui/measures";
import { jumpToMonth, useMonthInView } from "./place";
import { YearSheet } from "./year-sheet";

const WIDTH_FOR_WORD = 300;

/** Opens the year sheet. Its word gives way when large text leaves the page's title no room. */
export function YearButton({ months }: { months: Months }) {
  const { t } = useI18n();
  const month = useMonthInView();
  const [isOpen, setOpen] = useState(false);
  const hasRoom = usePageWidth() / useTextZoom() >= WIDTH_FOR_WORD;
  const button = { label: t("diary.year"), icon: Grid3x3, onPress: () => setOpen(true) };
  return (
    <>
      {hasRoom ? <Button kind="quiet" {...button} /> : <IconButton tone="accentInk" {...button} />}
      {isOpen && (
        <YearSheet
          months={months}
          month={month}
          onChoose={jumpToMonth}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
