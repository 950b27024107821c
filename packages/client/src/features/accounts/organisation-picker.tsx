import Building from "lucide-react-native/icons/building";
import type { ReactNode } from "react";
import { useSession, useViewer } from "../../session/session-context.ts";
import { useSlots } from "../../slots.ts";
import { useRoleName } from "../../text/common-text.ts";
import { Badge } from "../../ui/badge.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { useAccountsText } from "./text.ts";

/** For a payroll consultant it is also a board of how each client's month stands. */
export function OrganisationPicker({ onChoose }: { onChoose?: () => void }): ReactNode {
  const t = useAccountsText();
  const roleName = useRoleName();
  const session = useSession();
  const { memberships, workplace } = useViewer();
  const { MembershipRow } = useSlots();

  function enter(memberId: string): Promise<void> {
    onChoose?.();
    return session.enterOrganisation(memberId);
  }

  return (
    <Section>
      {memberships.map(({ memberId, organisationName, role }) => (
        <MembershipRow
          key={memberId}
          memberId={memberId}
          icon={Building}
          title={organisationName}
          subtitle={roleName(role)}
          below={memberId === workplace?.member.id && <Badge label={t("current")} />}
          onPress={() => enter(memberId)}
        />
      ))}
    </Section>
  );
}
