import FolderKanban from "lucide-react-native/icons/folder-kanban";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { ArchivedBadge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { List } from "../../../ui/list.tsx";
import { Actions, Screen } from "../../../ui/screen.tsx";
import { SearchField } from "../../../ui/text-field.tsx";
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
  const [search, setSearch] = useState("");
  const projects = usePagedQuery(PROJECTS, { search });

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <Actions>
          <Button icon={Plus} label={t("add")} onPress={() => navigator.open("project")} />
        </Actions>
      }
    >
      <List
        query={projects}
        header={<SearchField value={search} onChange={setSearch} />}
        empty={{ icon: FolderKanban, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        row={({ id, code, name, active, customerName }) => ({
          title: name,
          subtitle: [code, customerName].filter(Boolean).join(" · "),
          trailing: !active && <ArchivedBadge />,
          onPress: () => navigator.open("project", { id }),
        })}
        columns={[
          { heading: t("code"), cell: ({ code }) => code },
          { heading: t("name"), cell: ({ name }) => name, share: 3 },
          { heading: t("customer"), cell: ({ customerName }) => customerName, share: 2 },
          { heading: t("status"), cell: ({ active }) => !active && <ArchivedBadge /> },
        ]}
      />
    </Screen>
  );
}
