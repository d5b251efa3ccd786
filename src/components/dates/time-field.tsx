import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";

import type { Time } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";

import { PickerField } from "../ui/picker-field";
import { TimePicker } from "./time-picker";

type Props = {
  label: string;
  value: Time | null;
  error?: string;
  onChange: (time: Time) => void;
  onClear?: () => void;
};

export function TimeField({ label, value, error, onChange, onClear }: Props) {
  const { format } = useI18n();
  const [isOpen, setOpen] = useState(false);

  function choose(time: Time) {
    setOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        label={label}
        value={value ? format.time(value) : undefined}
        icon={Clock}
        error={error}
        onPress={() => setOpen(true)}
        onClear={onClear}
      />
      {isOpen && (
        <TimePicker
          label={label}
          initial={value ?? "09:00"}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
