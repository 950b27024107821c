import type { ReactNode } from "react";
import { SetupChecklist } from "../features/organisation/setup/setup-checklist.tsx";
import { SETTINGS_GROUPS } from "../navigation/define-screen.ts";
import { Screen } from "../ui/screen.tsx";
import { Inline, Stack } from "../ui/stack.tsx";
import { useIsWide } from "../ui/theme.ts";
import { MenuSection } from "./menu-section.tsx";
import { useMenuText } from "./menu.ts";

export default function SettingsScreen(): ReactNode {
  const t = useMenuText();
  const wide = useIsWide();
  const groups = SETTINGS_GROUPS.map((group) => (
    <Stack key={group} grow={wide}>
      <MenuSection group={group} title={t(group)} />
    </Stack>
  ));
  return (
    <Screen width="wide">
      <SetupChecklist />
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
