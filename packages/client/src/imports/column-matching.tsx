import { missingColumns, type ImportLayout } from "@hr/rules/imports/layout";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState, type ReactNode } from "react";
import { useLocale } from "../text/locale.ts";
import { Banner } from "../ui/banner.tsx";
import { Button } from "../ui/button.tsx";
import { SelectField } from "../ui/fields/select-field.tsx";
import { Section } from "../ui/layout/section.tsx";
import { Row } from "../ui/row.tsx";
import { useImportText } from "./text.ts";
import type { Answers, CheckedFile } from "./use-import.ts";

interface Props {
  layout: ImportLayout;
  file: CheckedFile;
  onAnswer: (answers: Answers) => void;
}

/** Which of the file's columns is which. The pickers open by themselves when a required one was not found. */
export function ColumnMatching({ layout, file: { name, input, report }, onAnswer }: Props): ReactNode {
  const t = useImportText();
  const { language } = useLocale();
  const positionOf = (key: string): number | null => report.mapping.find((one) => one.key === key)?.position ?? null;
  const missing = missingColumns(layout.columns, (key) => positionOf(key) !== null);
  const [open, setOpen] = useState(missing.length > 0);

  const fileColumns = report.fileColumns.map(({ heading, example }, position) => ({
    value: position,
    label: heading || t("unnamedColumn", { number: position + 1 }),
    detail: example,
  }));
  const leftOut = fileColumns.filter(({ value }) => !report.mapping.some(({ position }) => position === value));
  const leftOutNote = t("leftOut", { headings: leftOut.map(({ label }) => label).join(", ") });
  const missingNote = t("matchColumns", { headings: missing.map(({ heading }) => heading[language]).join(", ") });

  function match(key: string, position: number | null): void {
    onAnswer({ mapping: [...(input.mapping ?? []).filter((other) => other.key !== key), { key, position }] });
  }

  return (
    <>
      <Section footnote={leftOut.length > 0 ? leftOutNote : undefined}>
        <Row
          icon={FileSpreadsheet}
          title={name}
          subtitle={t("columnsRead", { read: fileColumns.length - leftOut.length, all: fileColumns.length })}
          trailing={<Button kind="plain" label={t("columns")} onPress={() => setOpen(!open)} />}
        />
      </Section>
      {missing.length > 0 && <Banner tone="warning" message={missingNote} />}
      {open && (
        <Section padded>
          {layout.columns.map(({ key, heading }) => (
            <SelectField
              key={key}
              label={heading[language]}
              options={[{ value: null, label: t("notInFile") }, ...fileColumns]}
              value={positionOf(key)}
              onChange={(position) => match(key, position)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
