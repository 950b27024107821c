import type { TadaDocumentNode } from "gql.tada";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useImportText } from "../../imports/text.ts";
import type { TableVariable } from "../../navigation/use-sort.ts";
import { useCommonText } from "../../text/common-text.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { ArchivedBadge } from "../../ui/badge.tsx";
import { Button } from "../../ui/button.tsx";
import type { EmptyStateProps } from "../../ui/empty-state.tsx";
import { SearchField } from "../../ui/fields/text-field.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import type { Column } from "../../ui/table.tsx";
import type { Sorting } from "../../ui/tables/list-props.ts";
import { useOrganisationText } from "./text.ts";

interface Records<Item> {
  page: { items: Item[]; nextOffset: number | null; totals?: { rows: number } | null };
}

/** For records that have enough to say for a table. Its last column is their status. */
interface RecordTable<Item> {
  name: string;
  columns: Column<Item>[];
  variable: TableVariable;
  statusSorting: Sorting;
}

interface Props<Item> {
  document: TadaDocumentNode<Records<Item>, { search: string; table?: TableVariable }>;
  empty: EmptyStateProps;
  addLabel: string;
  subtitleOf?: (item: Item) => string;
  table?: RecordTable<Item>;
  /** Opens a record's form, or without an id the form for a new one. */
  onOpen: (params: { id?: string }) => void;
  onImport?: () => void;
}

/** The screen for a list of settings that are added, edited and archived. */
export function RecordList<Item extends { id: string; name: string; active: boolean }>({
  document,
  empty,
  addLabel,
  subtitleOf,
  table,
  onOpen,
  onImport,
}: Props<Item>): ReactNode {
  const t = useOrganisationText();
  const common = useCommonText();
  const importText = useImportText();
  const [search, setSearch] = useState("");
  const records = usePagedQuery(document, { search, table: table?.variable });
  const status = ({ active }: Item): ReactNode => !active && <ArchivedBadge />;
  const statusColumn: Column<Item> = {
    heading: t("status"),
    cell: (item) => status(item) || common("active"),
    exported: ({ active }) => common(active ? "active" : "archived"),
    sorting: table?.statusSorting,
  };

  return (
    <Screen
      width={table ? "wide" : "form"}
      scroll={false}
      footer={
        <AddFooter label={addLabel} onPress={() => onOpen({})}>
          {onImport && <Button kind="secondary" label={importText("import")} onPress={onImport} />}
        </AddFooter>
      }
    >
      <List
        query={records}
        header={<SearchField value={search} onChange={setSearch} />}
        empty={search ? { icon: SearchX, title: common("noMatch") } : empty}
        keyOf={({ id }) => id}
        row={(item) => ({
          title: item.name,
          subtitle: subtitleOf?.(item),
          trailing: status(item),
          onPress: () => onOpen({ id: item.id }),
        })}
        columns={table && [...table.columns, statusColumn]}
        rowCount={records.firstAnswer?.page.totals?.rows}
        exported={table && { name: table.name, loadAll: records.loadAll }}
      />
    </Screen>
  );
}
