import type { ReactNode } from "react";
import { SignOutButton } from "../../features/accounts/sign-out-button.tsx";
import { MAIN_GROUPS } from "../../navigation/define-screen.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useRoleName } from "../../text/common-text.ts";
import { Screen } from "../../ui/layout/screen.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { LogoOrAvatar } from "./logo-or-avatar.tsx";
import { MenuSection } from "./menu-section.tsx";
import { useMenuText } from "./menu.ts";

export default function MoreScreen(): ReactNode {
  const t = useMenuText();
  const roleName = useRoleName();
  const { member, organisation } = useWorkplace();
  return (
    <Screen>
      <Section>
        <Row
          leading={<LogoOrAvatar />}
          title={member.name}
          subtitle={`${roleName(member.role)} · ${organisation.name}`}
        />
      </Section>
      {MAIN_GROUPS.map((group) => (
        <MenuSection key={group} group={group} title={t(group)} />
      ))}
      <SignOutButton />
    </Screen>
  );
}
