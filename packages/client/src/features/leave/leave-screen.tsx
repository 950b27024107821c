import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { Header } from "../../navigation/header.tsx";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useAccessTo } from "../../session/use-access.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { BalanceSummary } from "./balances/balance-summary.tsx";
import { useBalances } from "./balances/use-balances.ts";
import { useLeaveText } from "./text.ts";
import { LEAVE_ROW, useLeaveRow } from "./use-leave-row.tsx";

const LEAVE_REQUESTS = graphql(
  `
    query LeaveRequests($memberId: Id!, $page: PageInput) {
      page: leaveRequests(memberId: $memberId, page: $page) {
        items {
          ...LeaveRow
        }
        nextOffset
      }
    }
  `,
  [LEAVE_ROW],
);

/** One person's balances and leave: by default the member's own. */
export default function LeaveScreen(params: { memberId?: string }): ReactNode {
  const t = useLeaveText();
  const navigator = useNavigator();
  const rowOf = useLeaveRow();
  const today = useToday();
  const { member } = useWorkplace();
  const memberId = params.memberId ?? member.id;
  const { isOwn, permissions } = useAccessTo({ memberId });
  const person = useBalances(memberId).data?.person;
  const requests = usePagedQuery(LEAVE_REQUESTS, { memberId });

  const addButton = (
    <AddFooter label={t(isOwn ? "request" : "enter")} onPress={() => navigator.open("newLeave", { memberId })} />
  );

  return (
    <Screen scroll={false} footer={permissions.includes("leave.request") && addButton}>
      <Header
        title={isOwn ? undefined : person?.name}
        actions={[{ icon: CalendarRange, label: t("whoIsAway"), onPress: () => navigator.open("teamCalendar") }]}
      />
      <List
        query={requests}
        header={person && <BalanceSummary memberId={memberId} balances={person.balances} />}
        empty={{ icon: TreePalm, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        groupOf={({ end, status }) => {
          const key = end >= today && BOOKED_STATUSES.includes(status) ? "comingUp" : "history";
          return { key, title: t(key) };
        }}
        row={(leave) => ({ ...rowOf(leave), onPress: () => navigator.open("leaveRequest", { id: leave.id }) })}
      />
    </Screen>
  );
}
