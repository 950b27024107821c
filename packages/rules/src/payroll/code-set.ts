import { LANGUAGES, type Translated } from "../language.ts";
import { foldText } from "../search.ts";

export const CODE_GROUPS = ["time", "absences", "reimbursements"] as const;

/** Anything of an organisation's that has a pay code. */
export interface CodedItem {
  key: string;
  group: (typeof CODE_GROUPS)[number];
  name: Translated;
  code: string;
}

/** The same item in another organisation's set. What each added for itself has another key, so it is found by name. */
export function counterpartOf(item: CodedItem, others: CodedItem[]): CodedItem | undefined {
  const hasItsName = ({ group, name }: CodedItem): boolean =>
    group === item.group && LANGUAGES.some((language) => foldText(name[language]) === foldText(item.name[language]));
  return others.find(({ key }) => key === item.key) ?? others.find(hasItsName);
}
