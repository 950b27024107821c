import type { AbsenceCategoryInput } from "@hr/rules/leave/category";
import { CATEGORY_LABELS, CATEGORY_WORDS } from "@hr/rules/leave/category-words";
import type { MemberContext } from "../../context/context.ts";
import { auditSetting, type AuditValue } from "../organisation/audit.ts";

const CATEGORY = { noun: { en: "the absence category", it: "la causale di assenza" }, labels: CATEGORY_LABELS };

type CategoryInWords = Record<keyof typeof CATEGORY_LABELS, AuditValue> & { name: string };

function inWords({ policy, ...category }: AbsenceCategoryInput): CategoryInWords {
  return { ...category, ...policy, unit: CATEGORY_WORDS[category.unit], accrual: CATEGORY_WORDS[policy.accrual] };
}

export function auditCategory(
  context: MemberContext,
  before: AbsenceCategoryInput | undefined,
  after: AbsenceCategoryInput,
): Promise<void> {
  return auditSetting(context, CATEGORY, before ? inWords(before) : null, inWords(after));
}
