import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { announceSpendOf } from "../expenses/announce-spend.ts";
import { notify } from "../notifications/notify.ts";
import { recordAudit, type AuditChange } from "../organisation/audit/audit.ts";
import type { Trip } from "./load-trip.ts";

const WORDS = {
  extended: {
    audit: { en: "Extended the trip", it: "Ha prolungato la trasferta" },
    notice: { en: "extended your trip", it: "ha prolungato la tua trasferta" },
  },
  changed: {
    audit: { en: "Added days or budget to the trip", it: "Ha aggiunto giorni o budget alla trasferta" },
    // The traveller asked for it, and is told of its approval.
    notice: null,
  },
  closed: {
    audit: { en: "Closed the trip", it: "Ha chiuso la trasferta" },
    notice: { en: "closed your trip", it: "ha chiuso la tua trasferta" },
  },
  reopened: {
    audit: { en: "Reopened the trip", it: "Ha riaperto la trasferta" },
    notice: { en: "reopened your trip", it: "ha riaperto la tua trasferta" },
  },
  cancelled: {
    audit: { en: "Cancelled the trip", it: "Ha annullato la trasferta" },
    notice: { en: "cancelled your trip", it: "ha annullato la tua trasferta" },
  },
  advancePaid: {
    audit: { en: "Paid the advance for the trip", it: "Ha pagato l'anticipo per la trasferta" },
    notice: { en: "paid the advance for your trip", it: "ha pagato l'anticipo per la tua trasferta" },
  },
  advanceUndone: {
    audit: {
      en: "Undid the payment of the advance for the trip",
      it: "Ha annullato il pagamento dell'anticipo per la trasferta",
    },
    notice: {
      en: "marked the advance as not paid for your trip",
      it: "ha segnato come non pagato l'anticipo per la tua trasferta",
    },
  },
  advanceWaived: {
    audit: { en: "Waived the advance for the trip", it: "Ha revocato l'anticipo per la trasferta" },
    notice: { en: "recorded that no advance is paid for your trip", it: "ha revocato l'anticipo per la tua trasferta" },
  },
} satisfies Record<string, { audit: Translated; notice: Translated | null }>;

/** Audits what was done to a trip, and tells the traveller if someone else did it. */
export async function recordTripAction(
  context: MemberContext,
  { id, memberId, travellerName, destination }: Trip,
  action: keyof typeof WORDS,
  changes: AuditChange[] = [],
): Promise<void> {
  const { member } = context;
  const { audit, notice } = WORDS[action];
  await recordAudit(context, {
    topic: "decisions",
    memberId,
    summary: {
      en: `${audit.en} of ${travellerName} to ${destination}`,
      it: `${audit.it} di ${travellerName} (${destination})`,
    },
    changes,
  });
  await announceSpendOf(context, memberId);
  if (!notice || member.id === memberId) return;

  await notify(context, [memberId], {
    topic: "changes",
    text: { en: `${member.name} ${notice.en} to ${destination}`, it: `${member.name} ${notice.it} (${destination})` },
    path: `/trips/${id}`,
  });
}
