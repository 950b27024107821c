import Building from "lucide-react-native/icons/building";
import type { ReactNode } from "react";
import { useSession, useViewer } from "../../session/session-context.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Badge } from "../../ui/badge.tsx";
import { Row } from "../../ui/row.tsx";
import { Section } from "../../ui/section.tsx";
import { useClientRow } from "../payroll/clients/use-client-row.tsx";
import { useAccountsText } from "./text.ts";

/** For a payroll consultant it is also a board of how each client's month stands. */
export function OrganisationPicker({ onChoose }: { onChoose?: () => void }): ReactNode {
  const t = useAccountsText();
  const common = useCommonText();
  const session = useSession();
  const { memberships, workplace } = useViewer();
  const clientRowOf = useClientRow();

  function enter(memberId: string): Promise<void> {
    onChoose?.();
    return session.enterOrganisation(memberId);
  }

  return (
    <Section>
      {memberships.map(({ memberId, organisationName, role }) => (
        <Row
          key={memberId}
          icon={Building}
          title={organisationName}
          subtitle={common(role)}
          below={memberId === workplace?.member.id && <Badge label={t("current")} />}
          onPress={() => enter(memberId)}
          {...clientRowOf(memberId)}
        />
      ))}
    </Section>
  );
}
