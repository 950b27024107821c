import type { ResultOf } from "gql.tada";
import Scale from "lucide-react-native/icons/scale";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useCan } from "../../../session/use-access.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { Avatar } from "../../../ui/avatar.tsx";
import { Button } from "../../../ui/button.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { useLeaveText } from "../text.ts";
import { useLeaveFormat } from "../use-leave-format.ts";
import { ImportSheet } from "./import-sheet.tsx";
import { useBalancesText } from "./text.ts";

const TEAM_BALANCES = graphql(`
  query TeamLeaveBalances($search: String!, $filter: PeopleFilter, $table: TableInput, $page: PageInput) {
    page: teamLeaveBalances(search: $search, filter: $filter, table: $table, page: $page) {
      items {
        id
        name
        balances {
          categoryId
          categoryName
          unit
          left
        }
      }
      nextOffset
      totals {
        rows
        left
      }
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
  const [importing, setImporting] = useState(false);
  const sort = useSort<"teamLeaveBalances">("name");
  const people = usePagedQuery(TEAM_BALANCES, { search, filter: usePeopleFilter(), table: sort.table });
  const totals = people.firstAnswer?.page.totals;

  // Everyone has the same categories, in the same order.
  const categories = (people.data?.[0]?.balances ?? []).flatMap(({ categoryId, categoryName, unit }, position) => {
    const leftOf = ({ balances }: Person): number => balances[position]?.left ?? 0;
    const total = totals?.left[position] ?? 0;
    const nobodyHasAny = total === 0 && people.data?.every((person) => leftOf(person) === 0);
    if (position > 0 && nobodyHasAny) return [];
    return {
      heading: categoryName,
      figure: true,
      cell: (person: Person) => format.amount(leftOf(person), unit),
      exported: (person: Person) => ({ number: leftOf(person), decimals: 2 }),
      exportedUnit: unit,
      total: format.amount(total, unit),
      sorting: sort.byLargest(categoryId),
    };
  });

  /** The first balance, and the others unless they are empty. Few people have care leave, for example. */
  function summaryOf({ balances }: Person): string {
    return balances
      .filter(({ left }, position) => position === 0 || left !== 0)
      .map(({ categoryName, left, unit }) => `${categoryName}: ${format.amount(left, unit)}`)
      .join("\n");
  }

  const hrActions = (
    <AddFooter label={words("enter")} onPress={() => navigator.open("newLeave")}>
      <Button kind="secondary" label={t("shutdowns")} onPress={() => navigator.open("shutdowns")} />
    </AddFooter>
  );

  return (
    <Screen width="wide" scroll={false} footer={manages && hrActions}>
      {imports && <Header actions={[{ icon: Upload, label: t("import"), onPress: () => setImporting(true) }]} />}
      {importing && <ImportSheet onClose={() => setImporting(false)} />}
      <List
        query={people}
        filters={
          <>
            <SearchField value={search} onChange={setSearch} />
            <PeopleFilters />
          </>
        }
        rowCount={totals?.rows}
        exported={{ name: t("teamTitle"), loadAll: people.loadAll }}
        empty={{ icon: Scale, title: common("noMatch") }}
        keyOf={({ id }) => id}
        row={(person) => ({
          leading: <Avatar name={person.name} />,
          title: person.name,
          subtitle: summaryOf(person),
          onPress: () => navigator.open("personLeave", { memberId: person.id }),
        })}
        columns={[
          { heading: words("person"), cell: ({ name }) => name, share: 2, sorting: sort.by("name") },
          ...categories,
        ]}
      />
    </Screen>
  );
}
