import type { AbsenceCategoryInput } from "@hr/rules/leave/category";
import type { MemberContext } from "../../context/context.ts";
import { auditSetting, type AuditValue } from "../organisation/audit.ts";

const CATEGORY = {
  noun: { en: "the absence category", it: "la causale di assenza" },
  labels: {
    name: { en: "Name", it: "Nome" },
    payCode: { en: "Pay code", it: "Codice paghe" },
    unit: { en: "Counted in", it: "Si conta in" },
    countsCalendarDays: { en: "Counts calendar days", it: "Conta i giorni di calendario" },
    needsApproval: { en: "Needs approval", it: "Richiede approvazione" },
    needsCertificate: { en: "Needs a certificate number", it: "Richiede il numero del certificato" },
    deducts: { en: "Deducts from a balance", it: "Scala da un saldo" },
    allowance: { en: "Allowance", it: "Spettanza" },
    accrual: { en: "How it is given", it: "Maturazione" },
    carryOverLimit: { en: "Most that carries over", it: "Riporto massimo" },
    expiryMonth: { en: "Month of expiry", it: "Mese di scadenza" },
    active: { en: "Active", it: "In uso" },
  },
};

const WORDS = {
  days: { en: "Days", it: "Giorni" },
  hours: { en: "Hours", it: "Ore" },
  grantedYearly: { en: "Granted for the year", it: "Tutta a inizio anno" },
  earnedMonthly: { en: "Earned month by month", it: "Matura ogni mese" },
  lapsesMonthly: { en: "Granted for each month", it: "Mensile, non cumulabile" },
};

type CategoryInWords = Record<keyof typeof CATEGORY.labels, AuditValue> & { name: string };

function inWords({ policy, ...category }: AbsenceCategoryInput): CategoryInWords {
  return { ...category, ...policy, unit: WORDS[category.unit], accrual: WORDS[policy.accrual] };
}

export function auditCategory(
  context: MemberContext,
  before: AbsenceCategoryInput | undefined,
  after: AbsenceCategoryInput,
): Promise<void> {
  return auditSetting(context, CATEGORY, before ? inWords(before) : null, inWords(after));
}
