import type { ResultOf } from "gql.tada";
import Scale from "lucide-react-native/icons/scale";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { Avatar } from "../../../ui/avatar.tsx";
import { Button } from "../../../ui/button.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useLeaveText } from "../text.ts";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useBalancesText } from "./text.ts";

const TEAM_BALANCES = graphql(`
  query TeamLeaveBalances($search: String!, $page: PageInput) {
    page: teamLeaveBalances(search: $search, page: $page) {
      items {
        id
        name
        balances {
          categoryName
          unit
          left
        }
      }
      nextOffset
    }
  }
`);

type Person = ResultOf<typeof TEAM_BALANCES>["page"]["items"][number];

export default function TeamBalancesScreen(): ReactNode {
  const t = useBalancesText();
  const words = useLeaveText();
  const common = useCommonText();
  const format = useLeaveFormat();
  const navigator = useNavigator();
  const manages = useCan("leave.manage");
  const imports = useCan("people.import");
  const [search, setSearch] = useState("");
  const people = usePagedQuery(TEAM_BALANCES, { search });

  // Everyone has the same categories, in the same order.
  const categories = (people.data?.[0]?.balances ?? []).map(({ categoryName, unit }, position) => ({
    heading: categoryName,
    figure: true,
    cell: ({ balances }: Person) => format.amount(balances[position]?.left ?? 0, unit),
  }));

  const hrActions = (
    <AddFooter label={words("enter")} onPress={() => navigator.open("newLeave")}>
      <Button kind="secondary" label={t("shutdowns")} onPress={() => navigator.open("shutdowns")} />
    </AddFooter>
  );

  return (
    <Screen width="wide" scroll={false} footer={manages && hrActions}>
      {imports && (
        <Header
          actions={[{ icon: Upload, label: t("import"), onPress: () => navigator.open("importOpeningBalances") }]}
        />
      )}
      <List
        query={people}
        header={<SearchField value={search} onChange={setSearch} />}
        empty={{ icon: Scale, title: common("noMatch") }}
        keyOf={({ id }) => id}
        row={(person) => ({
          leading: <Avatar name={person.name} />,
          title: person.name,
          subtitle: categories.map(({ heading, cell }) => `${heading}: ${cell(person)}`).join("\n"),
          onPress: () => navigator.open("personLeave", { memberId: person.id }),
        })}
        columns={[{ heading: words("person"), cell: ({ name }) => name, share: 2 }, ...categories]}
      />
    </Screen>
  );
}
