import { can } from "@hr/rules/accounts/access";
import type { ReactNode } from "react";
import { SetupChecklist } from "../../features/organisation/setup/setup-checklist.tsx";
import { SETTINGS_GROUPS } from "../../navigation/define-screen.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { Screen } from "../../ui/layout/screen.tsx";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { useIsWide } from "../../ui/theme.ts";
import NotFoundScreen from "../not-found-screen.tsx";
import { MenuSection } from "./menu-section.tsx";
import { useMenuItems, useMenuText } from "./menu.ts";

export default function SettingsScreen(): ReactNode {
  const t = useMenuText();
  const wide = useIsWide();
  const { member } = useWorkplace();
  const hasSettings = useMenuItems("company").some(({ name }) => name === "settings");
  if (!hasSettings) return <NotFoundScreen />;

  const groups = SETTINGS_GROUPS.map((group) => (
    <Stack key={group} grow={wide}>
      <MenuSection group={group} title={t(group)} />
    </Stack>
  ));
  return (
    <Screen width="wide">
      {can(member, "organisation.manage") && <SetupChecklist offersToShow />}
      {wide ? (
        <Inline gap="l" align="flex-start">
          {groups}
        </Inline>
      ) : (
        groups
      )}
    </Screen>
  );
}
