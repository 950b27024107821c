import type { Employment } from "@hr/rules/people/employment";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";
import { RemoveEmploymentRow } from "./remove-employment-row.tsx";

export function WorkSection({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const navigator = useNavigator();
  const hasProfiles = useArea("expenses");
  return (
    <Section title={t("work")}>
      <Row title={t("managerName")} value={person.managerName ?? "–"} />
      {person.teamSize > 0 && <Row title={t("team")} value={t("teamSize", { count: person.teamSize })} />}
      {person.department !== null && <Row title={t("department")} value={person.department} />}
      <Row title={t("payrollNumber")} value={person.payrollNumber ?? "–"} />
      {person.codiceFiscale !== null && <Row title={t("codiceFiscale")} value={person.codiceFiscale} />}
      {person.badgeNumber !== null && <Row title={t("badgeNumber")} value={person.badgeNumber} />}
      {hasProfiles && <Row title={t("profileName")} value={person.profileName ?? "–"} />}
      <Row title={t("leave")} onPress={() => navigator.open("personLeave", { memberId: person.id })} />
    </Section>
  );
}

/** The latest comes first. */
export function EmploymentsSection({ person, mayChange }: { person: Person; mayChange: boolean }): ReactNode {
  const t = usePeopleText();
  const format = useFormat();
  const { employments, status } = person;
  if (employments.length === 0) return null;

  function titleOf({ hireDate, leavingDate }: Employment): string {
    if (leavingDate) return format.period({ start: hireDate, end: leavingDate });
    return t(status === "deactivated" ? "wasDueToStart" : "employedFrom", { day: hireDate });
  }

  return (
    <Section title={t("employments", { count: employments.length })}>
      {[...employments].reverse().map((employment) => (
        <Row key={employment.hireDate} title={titleOf(employment)} />
      ))}
      {mayChange && employments.length > 1 && <RemoveEmploymentRow person={person} />}
    </Section>
  );
}
