import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { arrowKeys } from "./arrow-keys";
import { RowCard } from "./card";
import { Icon } from "./icon";
import { Row } from "./row";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; detail?: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of several choices, each on a row. */
export function ChoiceList<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <RowCard role="radiogroup" aria-label={label} {...arrowKeys("focus")}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          detail={option.detail}
          leading={option.leading}
          trailing={option.value === value && <Icon icon={Check} tone="accent" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowCard>
  );
}
