import { useController } from "react-hook-form";

import { Field, type FieldProps } from "./field";

type Props = Omit<FieldProps, "value" | "onChangeText" | "ref"> & { name: string };

/** A text field of the surrounding `FormProvider`. Typing in it renders nothing else. */
export function FormField({ name, ...props }: Props) {
  const {
    field: { ref, value, onChange, onBlur },
  } = useController<Record<string, string>>({ name });
  return <Field {...props} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} />;
}
