import FolderKanban from "lucide-react-native/icons/folder-kanban";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSort } from "../../navigation/use-sort.ts";
import { RecordList } from "../organisation/record-list.tsx";
import { useProjectsText } from "./text.ts";

const PROJECTS = graphql(`
  query Projects($search: String!, $table: TableInput, $page: PageInput) {
    page: projects(search: $search, includeArchived: true, table: $table, page: $page) {
      items {
        id
        code
        name
        active
        customerName
      }
      nextOffset
      totals {
        rows
      }
    }
  }
`);

export default function ProjectsScreen(): ReactNode {
  const t = useProjectsText();
  const navigator = useNavigator();
  const sort = useSort<"projects">();
  return (
    <RecordList
      document={PROJECTS}
      empty={{ icon: FolderKanban, title: t("empty"), message: t("emptyHint") }}
      addLabel={t("add")}
      subtitleOf={({ code, customerName }) => [code, customerName].filter(Boolean).join(" · ")}
      table={{
        name: t("title"),
        columns: [
          { heading: t("code"), cell: ({ code }) => code, sorting: sort.by("code") },
          { heading: t("name"), cell: ({ name }) => name, share: 3, sorting: sort.by("name") },
          {
            heading: t("customer"),
            cell: ({ customerName }) => customerName,
            share: 2,
            sorting: sort.by("customerName"),
          },
        ],
        variable: sort.table,
        statusSorting: sort.by("active"),
      }}
      onOpen={(params) => navigator.open("project", params)}
      onImport={() => navigator.open("importProjects")}
    />
  );
}
