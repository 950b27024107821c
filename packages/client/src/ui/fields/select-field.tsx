import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { Field, FieldButton, type FieldProps } from "./field.tsx";
import { OptionSheet, type Option } from "./option-sheet.tsx";

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a list that is known in full. */
export function SelectField<Value>({ options, value, onChange, ...field }: SelectFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <FieldButton
        label={field.label}
        text={chosen?.label ?? ""}
        icon={ChevronDown}
        invalid={field.error !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          isChosen={(candidate) => candidate === value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
