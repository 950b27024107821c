import { usualOrder, type FigureColumn, type Order } from "@hr/rules/reports/order";
import type { ReportQuery } from "@hr/rules/reports/query";
import { billableShareOf } from "@hr/rules/reports/report";
import { OUTLINES, type ReportType } from "@hr/rules/reports/report-types";
import { labelOf } from "@hr/rules/reports/words";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useLocale } from "../../../text/locale.ts";
import { Inline } from "../../../ui/layout/stack.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import type { Column } from "../../../ui/table.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { toParams } from "../address.ts";
import { SelectChip } from "../controls/select-chip.tsx";
import { useReportsText } from "../text.ts";
import { useFigureFormat } from "../use-figure-format.ts";
import type { Line } from "./use-lines.ts";

const INDENT = <View style={{ width: space.s }} />;

interface Table {
  /** Null until the reader chooses one. */
  order: Order | null;
  columns: Column<Line>[];
  row: (line: Line) => RowProps;
  openRecords: (line: Line) => void;
  /** For a phone, which shows no headings to press. */
  sortChip: ReactNode;
}

function figureColumnsOf(type: ReportType): FigureColumn[] {
  if (type === "utilisation") return [...OUTLINES[type].measures, "utilisation", "previous"];
  const share: FigureColumn[] = type === "hours" ? ["billableShare"] : [];
  return [...OUTLINES[type].measures, ...share, "previous", "change"];
}

export function useTable({ type, groupBy, thenBy }: ReportQuery): Table {
  const t = useReportsText();
  const locale = useLocale();
  const format = useFigureFormat(type);
  const navigator = useNavigator();
  const [chosen, setChosen] = useState<Order | null>(null);

  const sortable: Order["by"][] = ["name", ...figureColumnsOf(type)];
  const order = chosen && sortable.includes(chosen.by) ? chosen : null;
  const { by, descending } = order ?? usualOrder(type, groupBy);
  const sortBy = (column: Order["by"]): void =>
    setChosen({ by: column, descending: column === by ? !descending : column !== "name" });

  const headingOf = (column: Order["by"]): string => t(column === "name" ? groupBy : column);
  const nameOf = (line: Line): string => (line.grouping ? labelOf(line.grouping, line, locale) : t("total"));
  const isPart = (line: Line): boolean => thenBy !== null && line.grouping === thenBy;
  const isSum = (line: Line): boolean => line.grouping !== (thenBy ?? groupBy);
  const openRecords = (line: Line): void =>
    navigator.open("reportRecords", toParams({ ...line.behind, rolling: null }));

  function cellOf(column: Order["by"], line: Line): ReactNode {
    return (
      <Inline>
        {column === "name" && isPart(line) && INDENT}
        <Text variant={isSum(line) ? "label" : "small"}>
          {column === "name" ? nameOf(line) : format.cell(column, line)}
        </Text>
      </Inline>
    );
  }

  function detailsOf(line: Line): string[] {
    if (type === "hours" && billableShareOf(line) !== null) {
      return [t("shareBillable", { share: format.cell("billableShare", line) })];
    }
    if (type === "utilisation") {
      return [
        t("billableOfAvailable", {
          billable: format.cell("billable", line),
          available: format.cell("available", line),
        }),
      ];
    }
    const [, ...others] = OUTLINES[type].measures.filter((_, index) => index === 0 || line.figures[index] !== 0);
    return others.map((measure) => `${t(measure)}: ${format.cell(measure, line)}`);
  }

  function subtitleOf(line: Line): string {
    const was = line.previous ? [t("was", { figure: format.cell("previous", line) })] : [];
    return [...detailsOf(line), ...was].join(" · ");
  }

  return {
    order,
    openRecords,
    columns: sortable.map((column) => ({
      heading: headingOf(column),
      cell: (line) => cellOf(column, line),
      figure: column !== "name",
      share: column === "name" ? 2.2 : 1,
      sorting: { active: column === by, descending, onPress: () => sortBy(column) },
    })),
    row: (line) => ({
      title: nameOf(line),
      subtitle: subtitleOf(line),
      value: format.headline(line),
      leading: isPart(line) && INDENT,
      selected: isSum(line),
      onPress: () => openRecords(line),
    }),
    sortChip: (
      <SelectChip
        label={t("sortBy")}
        text={`${t("sortBy")}: ${headingOf(by)}`}
        icon={descending ? ArrowDown : ArrowUp}
        options={sortable.map((value) => ({ value, label: headingOf(value) }))}
        value={by}
        onChange={sortBy}
      />
    ),
  };
}
