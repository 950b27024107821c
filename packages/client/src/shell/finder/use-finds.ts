import { canForOthers } from "@hr/rules/accounts/access";
import { matchesSearch, foldText } from "@hr/rules/search";
import type { LucideIcon } from "lucide-react-native";
import User from "lucide-react-native/icons/user";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { MAIN_GROUPS, SETTINGS_GROUPS } from "../../navigation/define-screen.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useMenuItems, useMenuText } from "../menus/menu.ts";

const FIND_PEOPLE = graphql(`
  query FindPeople($search: String!) {
    people(search: $search, table: { sortBy: "name" }, page: { limit: 8 }) {
      items {
        id
        name
        department
        payrollNumber
      }
    }
  }
`);

const FIND_COLLEAGUES = graphql(`
  query FindColleagues($search: String!, $inSight: Boolean!) {
    directory(search: $search, inSight: $inSight, page: { limit: 8 }) {
      items {
        id
        name
      }
    }
  }
`);

export interface Find {
  key: string;
  icon: LucideIcon;
  title: string;
  detail?: string | null;
  open: () => void;
}

/** The pages that the member's menus offer. Those whose title begins with the search come first. */
export function useFoundPages(search: string, onOpenPage: (name: string) => void): Find[] {
  const t = useMenuText();
  const pages = useMenuItems(...MAIN_GROUPS, ...SETTINGS_GROUPS)
    .filter(({ title }) => matchesSearch(search, title))
    .map(({ name, icon, title, group }) => ({
      key: name,
      icon,
      title,
      detail: group && t(group),
      open: () => onOpenPage(name),
    }));
  const begins = ({ title }: Find): boolean => foldText(title).startsWith(foldText(search));
  return [...pages.filter(begins), ...pages.filter((page) => !begins(page))];
}

/** HR finds a person's record, a manager their leave, and Finance their bank account. Null if nobody is looked for. */
export function useFoundPeople(search: string): Loading<Find[]> | null {
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const manages = canForOthers(member, "people.manage");
  const leads = canForOthers(member, "leave.view");
  const looks = search !== "" && (manages || leads || canForOthers(member, "bankAccounts.manage"));
  const records = useApiQuery(FIND_PEOPLE, { search }, { enabled: looks && manages });
  const colleagues = useApiQuery(FIND_COLLEAGUES, { search, inSight: leads }, { enabled: looks && !manages });
  if (!looks) return null;

  if (manages) {
    const data = records.data?.people.items.map(({ id, name, department, payrollNumber }) => ({
      key: id,
      icon: User,
      title: name,
      detail: [department, payrollNumber].filter(Boolean).join(" · "),
      open: () => navigator.open("person", { id }),
    }));
    return { ...records, data };
  }
  const data = colleagues.data?.directory.items.map(({ id, name }) => ({
    key: id,
    icon: User,
    title: name,
    open: () => navigator.open(leads ? "personLeave" : "bankAccount", { memberId: id }),
  }));
  return { ...colleagues, data };
}
