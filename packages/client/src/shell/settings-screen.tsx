import type { ReactNode } from "react";
import { SetupChecklist } from "../features/organisation/setup/setup-checklist.tsx";
import { SETTINGS_GROUPS } from "../navigation/define-screen.ts";
import { Screen } from "../ui/screen.tsx";
import { MenuSection } from "./menu-section.tsx";
import { useMenuText } from "./menu.ts";

export default function SettingsScreen(): ReactNode {
  const t = useMenuText();
  return (
    <Screen>
      <SetupChecklist />
      {SETTINGS_GROUPS.map((group) => (
        <MenuSection key={group} group={group} title={t(group)} />
      ))}
    </Screen>
  );
}
