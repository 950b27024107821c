import type { Subject } from "@hr/rules/approvals/subjects";
import { createContext, type ComponentType } from "react";
import type { RowProps } from "./ui/row.tsx";
import { useProvided } from "./use-provided.ts";

/** The lines that an approver has marked to be sent back. Only whoever may decide the request has this. */
export interface SentBack {
  ids: string[];
  toggle: (id: string) => void;
}

/** What a feature shows of one that comes after it. The shell fills these in. */
export interface Slots {
  /** For each subject, all that a decision needs to see of the record. */
  requestDetails: Record<Subject, ComponentType<{ id: string; sentBack?: SentBack }>>;
  /** The weeks of extra time in an inbox: the member's own, or what waits for others. */
  ExtraTimeWeeks: ComponentType<{ isOwn: boolean }>;
  /** A row of the organisation picker. For a consultant's client it tells how the month stands. */
  MembershipRow: ComponentType<RowProps & { memberId: string }>;
  BadgeSection: ComponentType<{ memberId: string }>;
  ReimbursementsSection: ComponentType<{ memberId: string }>;
  ReportPayments: ComponentType<{ reportId: string }>;
  /** The punches of a day that do not count as their file gave them. */
  ChangedFilePunches: ComponentType<{ memberId: string; date: string }>;
  DayPayLines: ComponentType<{ memberId: string; date: string }>;
  SheetButton: ComponentType<{ memberId: string; month: string }>;
  /** The account's documents from the organisations that it has left. */
  FormerDocuments: ComponentType;
}

export const SlotsContext = createContext<Slots | null>(null);

export function useSlots(): Slots {
  return useProvided(SlotsContext);
}
