import Building from "lucide-react-native/icons/building";
import type { ReactNode } from "react";
import { useSession, useViewer } from "../../session/session-context.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Badge } from "../../ui/badge.tsx";
import { Row } from "../../ui/row.tsx";
import { Section } from "../../ui/section.tsx";
import { useAccountsText } from "./text.ts";

export function OrganisationPicker(): ReactNode {
  const t = useAccountsText();
  const common = useCommonText();
  const session = useSession();
  const { memberships, workplace } = useViewer();
  return (
    <Section>
      {memberships.map(({ memberId, organisationName, role }) => (
        <Row
          key={memberId}
          icon={Building}
          title={organisationName}
          subtitle={common(role)}
          trailing={memberId === workplace?.member.id && <Badge tone="accent" label={t("current")} />}
          onPress={() => session.enterOrganisation(memberId)}
        />
      ))}
    </Section>
  );
}
