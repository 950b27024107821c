import FolderKanban from "lucide-react-native/icons/folder-kanban";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { RecordList } from "../record-list.tsx";
import { useProjectsText } from "./text.ts";

const PROJECTS = graphql(`
  query Projects($search: String!, $page: PageInput) {
    page: projects(search: $search, includeArchived: true, page: $page) {
      items {
        id
        code
        name
        active
        customerName
      }
      nextOffset
    }
  }
`);

export default function ProjectsScreen(): ReactNode {
  const t = useProjectsText();
  const navigator = useNavigator();
  return (
    <RecordList
      document={PROJECTS}
      empty={{ icon: FolderKanban, title: t("empty"), message: t("emptyHint") }}
      addLabel={t("add")}
      subtitleOf={({ code, customerName }) => [code, customerName].filter(Boolean).join(" · ")}
      columns={[
        { heading: t("code"), cell: ({ code }) => code },
        { heading: t("name"), cell: ({ name }) => name, share: 3 },
        { heading: t("customer"), cell: ({ customerName }) => customerName, share: 2 },
      ]}
      onOpen={(params) => navigator.open("project", params)}
      onImport={() => navigator.open("importProjects")}
    />
  );
}
