import type { Permission } from "@hr/rules/accounts/permissions";
import type { Subject } from "@hr/rules/approvals/subjects";
import { sumOf } from "@hr/rules/sum";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useCan } from "../../../session/use-access.ts";
import { Count } from "../../../ui/badge.tsx";

const INBOX_COUNTS = graphql(`
  query InboxCounts($waitingFor: InboxScope!) {
    inboxCounts(waitingFor: $waitingFor) {
      subject
      count
    }
  }
`);

const EXTRA_TIME_COUNT = graphql(`
  query ExtraTimeCount {
    extraTimeCount
  }
`);

export type InboxScope = "me" | "others";

const NEEDED: Record<InboxScope, Permission> = { me: "approvals.takePart", others: "approvals.decideAny" };

/** Gives how many requests of a subject wait, or with null how many in all. */
export function useInboxCounts(waitingFor: InboxScope): (subject: Subject | null) => number {
  const enabled = useCan(NEEDED[waitingFor]);
  const counts = useApiQuery(INBOX_COUNTS, { waitingFor }, { enabled }).data?.inboxCounts ?? [];
  return (subject) => sumOf(counts, (row) => (subject === null || row.subject === subject ? row.count : 0));
}

/** The weeks in which extra time waits for the member. */
export function useExtraTimeCount(): number {
  return useApiQuery(EXTRA_TIME_COUNT, {}, { enabled: useCan(NEEDED.me) }).data?.extraTimeCount ?? 0;
}

export function useWaitingCount(): number {
  return useInboxCounts("me")(null) + useExtraTimeCount();
}

export function InboxBadge(): ReactNode {
  return <Count count={useWaitingCount()} />;
}
