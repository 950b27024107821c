import type { ReactNode } from "react";
import { useWaitingCount } from "../../features/approvals/inbox/inbox-counts.tsx";
import { useUnreadCount } from "../../features/notifications/notice-summary.tsx";
import { isAmong, useScreens } from "../../navigation/screens-context.ts";
import { Count } from "../../ui/badge.tsx";

/** Adds up the counts of the entries that a phone keeps under More. */
export function MoreBadge(): ReactNode {
  const hasInboxTab = isAmong(useScreens().tabs, "inbox");
  const waiting = useWaitingCount();
  const unread = useUnreadCount();
  return <Count count={hasInboxTab ? unread : unread + waiting} />;
}
