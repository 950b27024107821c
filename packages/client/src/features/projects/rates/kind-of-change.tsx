import type { ReactNode } from "react";
import { Field } from "../../../ui/fields/field.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { useRatesText } from "./text.ts";

interface Props {
  corrects: boolean;
  onChange: (corrects: boolean) => void;
}

/** A stored rate is either corrected, or followed by a new one. Without the choice, a new price would rewrite the past. */
export function KindOfChange({ corrects, onChange }: Props): ReactNode {
  const t = useRatesText();
  const options = [
    { value: true, label: t("correct") },
    { value: false, label: t("follow") },
  ];
  return (
    <Field label={t("change")} hint={t(corrects ? "correctHint" : "followHint")}>
      <Segments wrap label={t("change")} options={options} value={corrects} onChange={onChange} />
    </Field>
  );
}
