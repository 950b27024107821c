import { useWaitingCount } from "../../features/approvals/inbox/inbox-counts.tsx";
import {
  isOfferedTo,
  MAIN_GROUPS,
  type MenuEntry,
  type MenuGroup,
  type ScreenDefinition,
} from "../../navigation/define-screen.ts";
import { useScreens } from "../../navigation/screens-context.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { defineText } from "../../text/define-text.ts";
import { useLocale } from "../../text/locale.ts";

export interface MenuItem extends MenuEntry {
  name: string;
  title: string;
}

export function isInSidebar({ menu }: ScreenDefinition): boolean {
  return MAIN_GROUPS.some((group) => group === menu?.group);
}

export const useMenuText = defineText("menu", {
  work: { en: "My work", it: "Il mio lavoro" },
  team: { en: "Team", it: "Team" },
  company: { en: "Company", it: "Azienda" },
  account: { en: "Account", it: "Account" },
  companySettings: { en: "Company", it: "Azienda" },
  timeSettings: { en: "Time and leave", it: "Presenze e assenze" },
  moneySettings: { en: "Expenses and pay", it: "Spese e paghe" },
});

export function useMenuItems(...groups: MenuGroup[]): MenuItem[] {
  const { member, flags } = useWorkplace();
  const { language } = useLocale();
  const waiting = useWaitingCount();

  function isOffered(name: string, menu: MenuEntry): boolean {
    // Any employee may be named as an approver or a delegate.
    if (name === "inbox" && waiting > 0) return true;
    return isOfferedTo(member, flags, menu);
  }

  return useScreens().allowed.flatMap(({ name, title, menu }) =>
    menu?.group && groups.includes(menu.group) && isOffered(name, menu)
      ? [{ ...menu, name, title: title[language] }]
      : [],
  );
}
