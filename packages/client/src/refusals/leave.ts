import type { Translated } from "@hr/rules/language";
import type { LeaveRefusal } from "@hr/rules/leave/refusals";

export const leaveRefusals: Record<LeaveRefusal, Translated> = {
  LEAVE_OVERLAPS: { en: "This overlaps other leave.", it: "Si sovrappone ad altre assenze." },
};
