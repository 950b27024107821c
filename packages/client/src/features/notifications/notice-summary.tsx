import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { Count } from "../../ui/badge.tsx";

const SUMMARY = graphql(`
  query NoticeSummary {
    noticeSummary {
      unread
      latest {
        id
        text
        path
        read
      }
    }
  }
`);

export function useNoticeSummary(): ResultOf<typeof SUMMARY>["noticeSummary"] | undefined {
  return useApiQuery(SUMMARY, {}).data?.noticeSummary;
}

export function useUnreadCount(): number {
  return useNoticeSummary()?.unread ?? 0;
}

export function UnreadBadge(): ReactNode {
  return <Count count={useUnreadCount()} />;
}
