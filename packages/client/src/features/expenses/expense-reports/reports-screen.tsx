import { can, canForEveryone, canForOthers } from "@hr/rules/accounts/access";
import { EXPENSE_STATUSES } from "@hr/rules/expenses/lifecycle";
import FileText from "lucide-react-native/icons/file-text";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useAddressChoice } from "../../../navigation/use-address.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { FilterChip } from "../../../ui/fields/filter-chip.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useColumnKinds } from "../../../ui/tables/use-column-kinds.ts";
import { useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { StatusBadge } from "../badges.tsx";
import { useExpenseText } from "../text.ts";
import { useReportText } from "./text.ts";

const EXPENSE_REPORTS = graphql(`
  query ExpenseReports(
    $ofOthers: Boolean!
    $search: String!
    $status: ExpenseStatus
    $filter: PeopleFilter
    $table: TableInput
    $page: PageInput
  ) {
    page: expenseReports(
      ofOthers: $ofOthers
      search: $search
      status: $status
      filter: $filter
      table: $table
      page: $page
    ) {
      items {
        id
        title
        status
        memberName
        count
        total
        start
        end
      }
      nextOffset
      totals {
        rows
        count
        total
      }
    }
  }
`);

const OWNERS = ["mine", "others"] as const;

export default function ReportsScreen(): ReactNode {
  const t = useReportText();
  const words = useExpenseText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const claims = can(member, "expenses.claim");
  const wide = useIsWide();
  const kinds = useColumnKinds();
  const sort = useSort<"expenseReports">();
  const filter = usePeopleFilter();
  const [status, setStatus] = useAddressChoice("status", EXPENSE_STATUSES);
  const [owner = "mine", setOwner] = useAddressChoice("view", OWNERS);
  const ofOthers = owner === "others" || !claims;
  const [search, setSearch] = useState("");
  const reports = usePagedQuery(EXPENSE_REPORTS, {
    ofOthers,
    search,
    status,
    filter: ofOthers ? filter : null,
    table: sort.table,
  });
  const totals = reports.firstAnswer?.page.totals;
  const statuses = EXPENSE_STATUSES.map((value) => ({ value, label: words(value) }));
  const seesBeyondTeam = canForEveryone(member, "expenses.view") || member.managedSiteIds.length > 0;
  const owners = [
    { value: "mine", label: t("mine") },
    { value: "others", label: t(seesBeyondTeam ? "everyoneElse" : "team") },
  ] as const;
  const periodOf = ({ start, end }: { start: string | null; end: string | null }): string =>
    start && end ? format.period({ start, end }) : "";

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={claims && <AddFooter label={t("newReport")} onPress={() => navigator.open("editExpenseReport")} />}
    >
      <List
        query={reports}
        filters={
          <>
            {claims && canForOthers(member, "expenses.view") && (
              <Segments label={t("whose")} options={owners} value={owner} onChange={setOwner} />
            )}
            <SearchField value={search} onChange={setSearch} />
            {(wide || status) && (
              <FilterChip
                label={words("status")}
                allLabel={t("anyStatus")}
                options={statuses}
                value={status}
                onChange={setStatus}
              />
            )}
            {ofOthers && <PeopleFilters />}
          </>
        }
        rowCount={totals?.rows}
        exported={{ name: t("reports"), loadAll: reports.loadAll }}
        empty={{ icon: FileText, title: t("empty"), message: ofOthers ? undefined : t("emptyHint") }}
        keyOf={({ id }) => id}
        row={(report) => ({
          title: report.title,
          subtitle: `${ofOthers ? report.memberName : t("count", { count: report.count })} · ${periodOf(report)}`,
          value: money.format(report.total),
          trailing: <StatusBadge status={report.status} />,
          onPress: () => navigator.open("expenseReport", { id: report.id }),
        })}
        columns={[
          { heading: t("title"), cell: ({ title }) => title, share: 3, sorting: sort.by("title") },
          { heading: t("person"), cell: ({ memberName }) => memberName, share: 2, sorting: sort.by("memberName") },
          { heading: t("period"), cell: periodOf, share: 2, sorting: sort.byLargest("start") },
          {
            heading: words("status"),
            cell: (report) => <StatusBadge status={report.status} />,
            exported: (report) => words(report.status),
            share: 1.2,
            sorting: sort.by("status"),
          },
          {
            heading: t("expenses"),
            cell: ({ count }) => count,
            total: format.number(totals?.count ?? 0),
            figure: true,
            sorting: sort.byLargest("count"),
          },
          kinds.money("total", {
            heading: t("total"),
            total: totals?.total,
            share: 1.3,
            sorting: sort.byLargest("total"),
          }),
        ]}
      />
    </Screen>
  );
}
