import { can, canForOthers } from "@hr/rules/accounts/access";
import { rolesManagedBy } from "@hr/rules/people/role-choice";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useSlots } from "../../../slots.ts";
import { useRoleName } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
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
import { PERSON, type Person, type Terms } from "./person-query.ts";
import { RoleSheet } from "./role-sheet.tsx";

export default function PersonScreen({ id }: { id: string }): ReactNode {
  return <Loaded query={useApiQuery(PERSON, { id })}>{(loaded) => <PersonPage {...loaded} />}</Loaded>;
}

function PersonPage({ person, terms }: { person: Person; terms: Terms[] }): ReactNode {
  const t = usePeopleText();
  const roleName = useRoleName();
  const { member } = useWorkplace();
  const { ReimbursementsSection } = useSlots();
  const mayChange = rolesManagedBy(member).includes(person.role);
  const [sheet, setSheet] = useState<"role" | "deactivate" | null>(null);

  return (
    <Screen footer={mayChange && <PersonActions person={person} />}>
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {person.name}
        </Text>
        <Text colour="muted" selectable>
          {person.email}
        </Text>
        <StatusBadge status={person.status} />
      </Stack>
      <LeaverWarning person={person} />
      <Section>
        <Row title={t("role")} value={roleName(person.role)} onPress={mayChange ? () => setSheet("role") : undefined} />
        {person.managedSites !== null && <Row title={t("managedSites")} subtitle={person.managedSites} />}
        <Row title={t("language")} value={t(person.language)} />
      </Section>
      {person.employed && (
        <>
          <Employment person={person} />
          {mayChange && <TermsSection personId={person.id} history={terms} />}
          {canForOthers(member, "bankAccounts.manage") && <ReimbursementsSection memberId={person.id} />}
        </>
      )}
      {can(member, "people.export") && <ExportDataButton personId={person.id} />}
      {mayChange && person.status !== "deactivated" && (
        <Button kind="danger" label={t("deactivate")} onPress={() => setSheet("deactivate")} />
      )}
      {sheet === "role" && <RoleSheet person={person} onClose={() => setSheet(null)} />}
      {sheet === "deactivate" && <DeactivateSheet person={person} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function LeaverWarning({ person: { leavingDate, status } }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const today = useToday();
  if (status === "deactivated" || leavingDate === null || leavingDate > today) return null;
  return <Banner tone="warning" message={t("leftButActive", { leavingDate })} />;
}

function Employment({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <Section title={t("employment")}>
      <Row title={t("managerName")} value={person.managerName ?? "–"} />
      {person.teamSize > 0 && <Row title={t("team")} value={t("teamSize", { count: person.teamSize })} />}
      <Row title={t("payrollNumber")} value={person.payrollNumber ?? "–"} />
      <Row title={t("profileName")} value={person.profileName ?? "–"} />
      <Row title={t("hireDate")} value={format.date(person.hireDate)} />
      {person.leavingDate !== null && <Row title={t("leavingDate")} value={format.date(person.leavingDate)} />}
      {person.employments.slice(0, -1).map(({ hireDate, leavingDate }) => (
        <Row
          key={hireDate}
          title={t("earlierEmployment")}
          value={format.period({ start: hireDate, end: leavingDate ?? hireDate })}
        />
      ))}
      <Row title={t("leave")} onPress={() => navigator.open("personLeave", { memberId: person.id })} />
    </Section>
  );
}
