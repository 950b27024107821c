import { can, canForOthers } from "@hr/rules/accounts/access";
import { rolesManagedBy } from "@hr/rules/people/role-choice";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useArea } from "../../../session/use-access.ts";
import { useSlots } from "../../../slots.ts";
import { useRoleName } from "../../../text/common-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { StatusBadge } from "../status-badge.tsx";
import { TermsSection } from "../terms/terms-section.tsx";
import { usePeopleText } from "../text.ts";
import { DeactivateSheet } from "./deactivate-sheet.tsx";
import { ExportDataButton } from "./export-data-button.tsx";
import { PersonActions } from "./person-actions.tsx";
import { LeavingBanner, NewAddressBanner } from "./person-banners.tsx";
import { PERSON, type Person, type Terms } from "./person-query.ts";
import { ReactivateSheet } from "./reactivate-sheet.tsx";
import { ResetSecondFactorButton } from "./reset-second-factor-button.tsx";
import { RoleSheet } from "./role-sheet.tsx";
import { UnsentMailBanner } from "./unsent-mail-banner.tsx";
import { EmploymentsSection, WorkSection } from "./work-sections.tsx";

export default function PersonScreen({ id }: { id: string }): ReactNode {
  return <Loaded query={useApiQuery(PERSON, { id })}>{(loaded) => <PersonPage {...loaded} />}</Loaded>;
}

function PersonPage({ person, terms }: { person: Person; terms: Terms[] }): ReactNode {
  const t = usePeopleText();
  const roleName = useRoleName();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const { BadgeSection, ReimbursementsSection } = useSlots();
  const hasKiosks = useArea("terminals");
  const seesBankAccount = useArea("expenses") && canForOthers(member, "bankAccounts.manage");
  const isErased = person.erasedAt !== null;
  const mayChange = !isErased && rolesManagedBy(member).includes(person.role);
  const [sheet, setSheet] = useState<"role" | "deactivate" | "reactivate" | null>(null);

  return (
    <Screen footer={mayChange && <PersonActions person={person} onReactivate={() => setSheet("reactivate")} />}>
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {person.name}
        </Text>
        {person.email !== "" && (
          <Text colour="muted" selectable>
            {person.email}
          </Text>
        )}
        <StatusBadge person={person} />
      </Stack>
      <UnsentMailBanner person={person} mayChange={mayChange} />
      {isErased && <Banner message={t("isErased")} />}
      <LeavingBanner person={person} />
      {mayChange && <NewAddressBanner person={person} />}
      <Section>
        {person.legalName !== person.name && <Row title={t("legalName")} value={person.legalName} />}
        <Row title={t("role")} value={roleName(person.role)} onPress={mayChange ? () => setSheet("role") : undefined} />
        {person.managedSites !== null && <Row title={t("managedSites")} subtitle={person.managedSites} />}
        <Row title={t("language")} value={t(person.language)} />
      </Section>
      <EmploymentsSection person={person} mayChange={mayChange} />
      {person.employed && (
        <>
          <WorkSection person={person} />
          {mayChange && <TermsSection personId={person.id} history={terms} />}
          {hasKiosks && mayChange && person.status !== "deactivated" && <BadgeSection memberId={person.id} />}
          {seesBankAccount && !isErased && <ReimbursementsSection memberId={person.id} />}
        </>
      )}
      {can(member, "organisation.manage") && person.id !== member.id && <ResetSecondFactorButton person={person} />}
      {can(member, "people.export") && <ExportDataButton personId={person.id} />}
      {mayChange && person.status !== "deactivated" && (
        <Button kind="danger" label={t("deactivate")} onPress={() => setSheet("deactivate")} />
      )}
      {mayChange && person.status === "deactivated" && can(member, "people.erase") && (
        <Button kind="danger" label={t("erase")} onPress={() => navigator.open("erasePerson", { id: person.id })} />
      )}
      {sheet === "role" && <RoleSheet person={person} onClose={() => setSheet(null)} />}
      {sheet === "deactivate" && <DeactivateSheet person={person} onClose={() => setSheet(null)} />}
      {sheet === "reactivate" && <ReactivateSheet person={person} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
