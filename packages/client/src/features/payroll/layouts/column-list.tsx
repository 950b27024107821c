import { MAX_LAYOUT_COLUMNS, type LayoutColumn } from "@hr/rules/payroll/layout";
import { sumOf } from "@hr/rules/sum";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { IconButton } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Row } from "../../../ui/row.tsx";
import { ColumnSheet } from "./column-sheet.tsx";
import { useFieldName, useLayoutText } from "./text.ts";

const NEW_COLUMN: LayoutColumn = { field: "text", text: "", width: 10, padding: "spacesAfter" };

interface Props {
  columns: LayoutColumn[];
  isFixedWidth: boolean;
  onChange: (columns: LayoutColumn[]) => void;
}

export function ColumnList({ columns, isFixedWidth, onChange }: Props): ReactNode {
  const t = useLayoutText();
  const fieldName = useFieldName();
  /** One past the last stands for a new column. */
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function replace(index: number, replacement: LayoutColumn[]): void {
    onChange([...columns.slice(0, index), ...replacement, ...columns.slice(index + 1)]);
    setOpenIndex(null);
  }

  function swapWithNext(index: number): void {
    onChange([...columns.slice(0, index), ...columns.slice(index, index + 2).reverse(), ...columns.slice(index + 2)]);
  }

  function positionsOf({ width }: LayoutColumn, index: number): string {
    const before = sumOf(columns.slice(0, index), (earlier) => earlier.width);
    return t("positions", { first: before + 1, last: before + width });
  }

  return (
    <>
      <Section title={t("columns")}>
        {columns.map((column, index) => {
          const name = column.field === "text" && column.text ? `“${column.text}”` : fieldName(column.field);
          const isLast = index === columns.length - 1;
          return (
            <Row
              key={index}
              title={`${index + 1}. ${name}`}
              subtitle={isFixedWidth ? positionsOf(column, index) : null}
              trailing={
                <Inline gap="none">
                  <IconButton
                    icon={ArrowUp}
                    label={t("moveUp", { name })}
                    disabled={index === 0}
                    onPress={() => swapWithNext(index - 1)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    label={t("moveDown", { name })}
                    disabled={isLast}
                    onPress={() => swapWithNext(index)}
                  />
                  <IconButton icon={Pencil} label={t("edit", { name })} onPress={() => setOpenIndex(index)} />
                </Inline>
              }
            />
          );
        })}
        {columns.length < MAX_LAYOUT_COLUMNS && (
          <Row icon={Plus} title={t("addColumn")} onPress={() => setOpenIndex(columns.length)} />
        )}
      </Section>
      {openIndex !== null && (
        <ColumnSheet
          column={columns[openIndex] ?? NEW_COLUMN}
          isFixedWidth={isFixedWidth}
          onSave={(column) => replace(openIndex, [column])}
          onRemove={openIndex < columns.length ? () => replace(openIndex, []) : undefined}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
