import type { ResultOf } from "gql.tada";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useProjectsText } from "../../projects/text.ts";
import { useRechargeText } from "../text.ts";
import { usePriceText } from "../use-price-text.ts";
import { SpendBadge, useSpendFormat } from "./spend.tsx";
import { useSpendText } from "./text.ts";

const FOLLOWED_PROJECTS = graphql(`
  query FollowedProjects($search: String!, $page: PageInput) {
    page: followedProjects(search: $search, page: $page) {
      items {
        id
        name
        active
        customerName
        leadName
        unpricedMinutes
        spend {
          unit
          spent
          budget
        }
      }
      nextOffset
    }
  }
`);

type Project = ResultOf<typeof FOLLOWED_PROJECTS>["page"]["items"][number];

export default function FollowedProjectsScreen(): ReactNode {
  const t = useSpendText();
  const words = useRechargeText();
  const projectWords = useProjectsText();
  const common = useCommonText();
  const format = useSpendFormat();
  const price = usePriceText();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const projects = usePagedQuery(FOLLOWED_PROJECTS, { search });
  const addProject = useCan("organisation.manage")
    ? { label: projectWords("add"), onPress: () => navigator.open("project") }
    : undefined;

  const spentOn = ({ spend }: Project): string => format(spend.unit, spend.spent);
  const noteOf = ({ active, unpricedMinutes }: Project): string =>
    [!active && common("archived"), price.missing(unpricedMinutes)].filter(Boolean).join(" · ");

  return (
    <Screen width="wide" scroll={false}>
      <List
        query={projects}
        filters={<SearchField value={search} onChange={setSearch} />}
        empty={
          search
            ? { icon: SearchX, title: common("noMatch") }
            : { icon: FolderKanban, title: t("empty"), message: t("emptyHint"), action: addProject }
        }
        keyOf={({ id }) => id}
        row={(project) => ({
          title: project.name,
          subtitle: [project.customerName, noteOf(project)].filter(Boolean).join(" · "),
          value: spentOn(project),
          trailing: <SpendBadge spend={project.spend} />,
          onPress: () => navigator.open("projectSpend", { id: project.id }),
        })}
        columns={[
          { heading: words("project"), cell: ({ name }) => name, share: 1.6 },
          { heading: words("customer"), cell: ({ customerName }) => customerName },
          { heading: t("lead"), cell: ({ leadName }) => leadName },
          ...(projects.data?.some(noteOf) ? [{ heading: words("note"), cell: noteOf, share: 1.2 }] : []),
          { heading: t("spent"), cell: spentOn, figure: true },
          { heading: t("used"), cell: ({ spend }) => <SpendBadge spend={spend} />, share: 1.2 },
        ]}
      />
    </Screen>
  );
}
