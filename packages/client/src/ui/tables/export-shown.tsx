import { dialectFor, quotedCsv, type Cell } from "@hr/rules/tables/cells";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useDevice } from "../../device/device-context.ts";
import { useLocale } from "../../text/locale.ts";
import { Chip } from "../chip.tsx";
import type { Column } from "./list-props.ts";
import { useTableText } from "./text.ts";

interface Props<Item> {
  name: string;
  loadAll: () => Promise<Item[]>;
  columns: Column<Item>[];
}

function exportedCell<Item>({ exported, cell }: Column<Item>, item: Item): Cell {
  if (exported) return exported(item);
  const content = cell(item);
  if (typeof content === "number") return { number: content, decimals: Number.isInteger(content) ? 0 : 2 };
  return typeof content === "string" ? content : null;
}

/** Hands over the table as a CSV file: its columns, and the rows of every page in their order. */
export function ExportShown<Item>({ name, loadAll, columns }: Props<Item>): ReactNode {
  const t = useTableText();
  const { language } = useLocale();
  const { sharing } = useDevice();

  async function exportTable(): Promise<void> {
    const headings = columns.map(({ heading, exportedUnit }) =>
      exportedUnit ? t(exportedUnit, { heading }) : heading,
    );
    const rows = (await loadAll()).map((item) => columns.map((column) => exportedCell(column, item)));
    await sharing.offerText(quotedCsv([headings, ...rows], dialectFor(language)), `${name}.csv`);
  }

  return <Chip text={t("export")} icon={Download} onPress={exportTable} />;
}
