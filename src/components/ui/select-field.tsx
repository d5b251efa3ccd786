import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { useState, type ComponentProps } from "react";

import { ChoiceList } from "./choice-list";
import { PickerField } from "./picker-field";
import { Sheet } from "./sheet";

type Props<Value> = ComponentProps<typeof ChoiceList<Value>> & { error?: string };

/** A field that opens its choices in a sheet. */
export function SelectField<Value>({ label, options, value, error, onChange }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);

  function choose(choice: Value) {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <PickerField
        label={label}
        value={options.find((option) => option.value === value)?.label}
        icon={ChevronsUpDown}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChoiceList label={label} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
