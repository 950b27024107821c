import type { Subject } from "@hr/rules/approvals/subjects";
import { sumOf } from "@hr/rules/sum";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useCan } from "../../../session/use-access.ts";
import { Count } from "../../../ui/badge.tsx";
import { useBadges } from "../../notifications/badges.ts";

const OTHERS_COUNTS = graphql(`
  query OthersInboxCounts {
    inboxCounts(waitingFor: others) {
      subject
      count
    }
  }
`);

export type InboxScope = "me" | "others";

/** Gives how many requests of a subject wait, or with null how many in all. */
export function useInboxCounts(waitingFor: InboxScope): (subject: Subject | null) => number {
  const enabled = useCan("approvals.decideAny") && waitingFor === "others";
  const answers = { me: useBadges(), others: useApiQuery(OTHERS_COUNTS, {}, { enabled }).data };
  const counts = answers[waitingFor]?.inboxCounts ?? [];
  return (subject) => sumOf(counts, (row) => (subject === null || row.subject === subject ? row.count : 0));
}

/** The weeks in which extra time waits for the member. */
export function useExtraTimeCount(): number {
  return useBadges()?.extraTimeCount ?? 0;
}

export function useWaitingCount(): number {
  return useInboxCounts("me")(null) + useExtraTimeCount();
}

export function InboxBadge(): ReactNode {
  return <Count count={useWaitingCount()} />;
}
