import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { translatedAmount } from "../../translated.ts";
import { notify } from "../notifications/notify.ts";
import { reasonGiven, recordAudit } from "../organisation/audit/audit.ts";
import type { Charge } from "./charge-queries.ts";

const WORDS = {
  confirmMatch: { en: "Matched a card charge with an expense", it: "Ha abbinato un movimento della carta a una spesa" },
  dismissOffer: {
    en: "Recorded that a card charge and an expense are two payments",
    it: "Ha indicato che un movimento della carta e una spesa sono due pagamenti diversi",
  },
  undoMatch: { en: "Undid the match of a card charge", it: "Ha annullato l'abbinamento di un movimento della carta" },
  markPrivate: { en: "Marked a card charge as private", it: "Ha segnato come privato un movimento della carta" },
  setAside: { en: "Set a card charge aside", it: "Ha escluso un movimento della carta" },
  reopen: { en: "Reopened a card charge", it: "Ha riaperto un movimento della carta" },
} satisfies Record<string, Translated>;

/** Audits what was done to a charge, and tells its holder if someone else did it. */
export async function recordChargeAction(
  context: MemberContext,
  { id, memberId, holderName, merchant, date, amount, currency }: Charge,
  action: keyof typeof WORDS,
  reason: string | null = null,
): Promise<void> {
  const { db, member, organisation } = context;
  await recordAudit(context, {
    topic: "payments",
    memberId,
    summary: { en: `${WORDS[action].en} (${holderName})`, it: `${WORDS[action].it} (${holderName})` },
    changes: [
      { label: { en: "Merchant", it: "Esercente" }, before: null, after: merchant },
      { label: { en: "Date", it: "Data" }, before: null, after: date },
      { label: { en: "Amount", it: "Importo" }, before: null, after: translatedAmount(amount, currency) },
      reasonGiven(reason),
    ],
  });
  await announceChange(db, [organisation.id, memberId], ["expense"]);
  if (member.id === memberId) return;

  const text =
    action === "markPrivate"
      ? {
          en: "marked a charge on your company card as private",
          it: "ha segnato come privato un movimento della tua carta aziendale",
        }
      : { en: "reviewed a charge on your company card", it: "ha rivisto un movimento della tua carta aziendale" };
  await notify(context, [memberId], {
    topic: "changes",
    text: { en: `${member.name} ${text.en}`, it: `${member.name} ${text.it}` },
    path: `/card-charges/${id}`,
    evenAfterLeaving: action === "markPrivate",
  });
}
