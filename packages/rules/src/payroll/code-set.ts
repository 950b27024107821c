import { LANGUAGES, type Translated } from "../language.ts";
import type { Flags } from "../organisation/areas.ts";
import { isPartInUse, PAYROLL_PARTS } from "../reimbursements/payroll-parts.ts";
import { BUILT_IN_ITEMS, isKindInUse } from "../schedules/pay-items.ts";
import { foldText } from "../search.ts";

export const CODE_GROUPS = ["time", "absences", "reimbursements"] as const;

/** Anything of an organisation's that has a pay code. */
export interface CodedItem {
  key: string;
  group: (typeof CODE_GROUPS)[number];
  name: Translated;
  code: string;
}

/** What the organisation added for itself is always in use. */
export function isCodeInUse({ key }: Pick<CodedItem, "key">, flags: Flags): boolean {
  const builtIn = BUILT_IN_ITEMS.find((item) => item.key === key);
  if (builtIn) return isKindInUse(builtIn.item, flags);
  const part = PAYROLL_PARTS.find((each) => each === key);
  return part ? isPartInUse(part, flags) : true;
}

/** The same item in another organisation's set. What each added for itself has another key, so it is found by name. */
export function counterpartOf(item: CodedItem, others: CodedItem[]): CodedItem | undefined {
  const hasItsName = ({ group, name }: CodedItem): boolean =>
    group === item.group && LANGUAGES.some((language) => foldText(name[language]) === foldText(item.name[language]));
  return others.find(({ key }) => key === item.key) ?? others.find(hasItsName);
}
