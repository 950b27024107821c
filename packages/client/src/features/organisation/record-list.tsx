import type { TadaDocumentNode } from "gql.tada";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useImportText } from "../../imports/text.ts";
import { useCommonText } from "../../text/common-text.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { ArchivedBadge } from "../../ui/badge.tsx";
import { Button } from "../../ui/button.tsx";
import type { EmptyStateProps } from "../../ui/empty-state.tsx";
import { SearchField } from "../../ui/fields/text-field.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import type { Column } from "../../ui/table.tsx";
import { useOrganisationText } from "./text.ts";

interface Props<Item> {
  document: TadaDocumentNode<{ page: { items: Item[]; nextOffset: number | null } }, { search: string }>;
  empty: EmptyStateProps;
  addLabel: string;
  subtitleOf?: (item: Item) => string;
  columns?: Column<Item>[];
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
  columns,
  onOpen,
  onImport,
}: Props<Item>): ReactNode {
  const t = useOrganisationText();
  const common = useCommonText();
  const importText = useImportText();
  const [search, setSearch] = useState("");
  const records = usePagedQuery(document, { search });
  const status = ({ active }: Item): ReactNode => !active && <ArchivedBadge />;

  return (
    <Screen
      width={columns ? "wide" : "form"}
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
        columns={columns && [...columns, { heading: t("status"), cell: (item) => status(item) || common("active") }]}
      />
    </Screen>
  );
}
