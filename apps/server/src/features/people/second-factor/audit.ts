import type { MemberContext } from "../../../context/context.ts";
import { recordAudit, type AuditContext } from "../../organisation/audit/audit.ts";

const SUMMARIES = {
  setUp: { en: "Set up their second factor", it: "Ha configurato il proprio secondo fattore" },
  turnedOff: { en: "Turned off their second factor", it: "Ha disattivato il proprio secondo fattore" },
};

export function auditSecondFactorChange(context: MemberContext, change: keyof typeof SUMMARIES): Promise<void> {
  return recordAudit(context, { topic: "people", memberId: context.member.id, summary: SUMMARIES[change] });
}

export function auditResetCode(context: AuditContext, { id, name }: { id: string; name: string }): Promise<void> {
  return recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: {
      en: `Made a code to reset the second factor of ${name}`,
      it: `Ha creato un codice per azzerare il secondo fattore di ${name}`,
    },
  });
}
