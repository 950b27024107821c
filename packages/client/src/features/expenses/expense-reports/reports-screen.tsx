import { can, canForEveryone, canForOthers } from "@hr/rules/accounts/access";
import FileText from "lucide-react-native/icons/file-text";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { StatusBadge } from "../badges.tsx";
import { useExpenseText } from "../text.ts";
import { useReportText } from "./text.ts";

const EXPENSE_REPORTS = graphql(`
  query ExpenseReports($ofOthers: Boolean!, $search: String!, $page: PageInput) {
    page: expenseReports(ofOthers: $ofOthers, search: $search, page: $page) {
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
    }
  }
`);

export default function ReportsScreen(): ReactNode {
  const t = useReportText();
  const words = useExpenseText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const claims = can(member, "expenses.claim");
  const [ofOthers, setOfOthers] = useState(!claims);
  const [search, setSearch] = useState("");
  const reports = usePagedQuery(EXPENSE_REPORTS, { ofOthers, search });
  const seesBeyondTeam = canForEveryone(member, "expenses.view") || member.managedSiteIds.length > 0;
  const owners = [
    { value: false, label: t("mine") },
    { value: true, label: t(seesBeyondTeam ? "everyoneElse" : "team") },
  ];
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
        header={
          <>
            {claims && canForOthers(member, "expenses.view") && (
              <Segments label={t("whose")} options={owners} value={ofOthers} onChange={setOfOthers} />
            )}
            <SearchField value={search} onChange={setSearch} />
          </>
        }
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
          { heading: t("title"), cell: ({ title }) => title, share: 3 },
          { heading: t("person"), cell: ({ memberName }) => memberName, share: 2 },
          { heading: t("period"), cell: periodOf, share: 2 },
          { heading: t("expenses"), cell: ({ count }) => count },
          { heading: words("status"), cell: ({ status }) => <StatusBadge status={status} /> },
          { heading: t("total"), cell: ({ total }) => money.format(total), figure: true },
        ]}
      />
    </Screen>
  );
}
