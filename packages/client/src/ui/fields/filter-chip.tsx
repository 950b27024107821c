import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { Chip } from "../chip.tsx";
import { OptionSheet, type Option } from "./option-sheet.tsx";

interface Props<Value> {
  label: string;
  /** What choosing nothing is called. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({ label, allLabel, options, value, onChange }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  // An address can name a choice that is no longer offered.
  const chosen = value === undefined ? null : (options.find((option) => option.value === value)?.label ?? "…");
  return (
    <>
      <Chip
        text={chosen === null ? label : `${label}: ${chosen}`}
        label={`${label}: ${chosen ?? allLabel}`}
        icon={ChevronDown}
        highlighted={chosen !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
          isChosen={(option) => option === value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
