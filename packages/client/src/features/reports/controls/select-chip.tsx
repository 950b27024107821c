import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { Chip } from "../../../ui/chip.tsx";
import { OptionSheet, type Option } from "../../../ui/fields/option-sheet.tsx";

interface Props<Value> {
  label: string;
  text: string;
  icon?: LucideIcon;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectChip<Value>({
  label,
  text,
  icon = ChevronDown,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip text={text} label={`${label}: ${chosen?.label}`} icon={icon} onPress={() => setChoosing(true)} />
      {choosing && (
        <OptionSheet
          title={label}
          options={options}
          isChosen={(option) => option === value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
