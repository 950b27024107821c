import type { ReactNode } from "react";
import { Count } from "../../ui/badge.tsx";
import { useBadges, type Badges } from "./badges.ts";

export function useNoticeSummary(): Badges["noticeSummary"] | undefined {
  return useBadges()?.noticeSummary;
}

export function useUnreadCount(): number {
  return useNoticeSummary()?.unread ?? 0;
}

export function UnreadBadge(): ReactNode {
  return <Count count={useUnreadCount()} />;
}
