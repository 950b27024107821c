import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row, type RowProps } from "../../../ui/row.tsx";
import { useAbsentRow } from "../calendar/use-absent-row.tsx";
import { useNewLeaveText } from "../new/text.ts";
import { useLeaveText } from "../text.ts";
import { TripWarnings } from "../trip-warnings.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useLeaveRequestText } from "./text.ts";
import type { LeaveRequest } from "./use-leave-request.ts";

/** A request's balance, note, clashes and changes, under a first row that the screen chooses. */
export function RequestFacts({ request, firstRow }: { request: LeaveRequest; firstRow: RowProps }): ReactNode {
  const t = useLeaveRequestText();
  const words = useLeaveText();
  const formWords = useNewLeaveText();
  const format = useLeaveFormat();
  const absentRow = useAbsentRow();
  const { leave, charges, clashes, trips, replaced, changes } = request;
  return (
    <>
      <TripWarnings trips={trips} />
      {replaced.length > 0 && <Banner tone="warning" message={formWords("replaces", { count: replaced.length })} />}
      <Section>
        <Row {...firstRow} />
        {charges.map(({ year, amount, left }) => (
          <Row
            key={year}
            title={t("balanceAfter")}
            subtitle={t("charged", { amount: format.amount(amount, leave.unit), year })}
            value={format.amount(left, leave.unit)}
          />
        ))}
        {leave.certificate !== "" && <Row title={words("certificate")} value={leave.certificate} />}
        {leave.note !== "" && <Row title={words("note")} subtitle={leave.note} />}
      </Section>
      {BOOKED_STATUSES.includes(leave.status) && (
        <Section title={t("clashes")}>
          {clashes.length === 0 && <Row title={t("noClashes")} />}
          {clashes.map((person) => (
            <Row key={person.id} {...absentRow(person)} />
          ))}
        </Section>
      )}
      {changes.length > 0 && <Changes changes={changes} />}
    </>
  );
}

function Changes({ changes }: Pick<LeaveRequest, "changes">): ReactNode {
  const t = useLeaveRequestText();
  const format = useFormat();
  return (
    <Section title={t("changes")}>
      {changes.map(({ kind, actorName, at, ...before }, position) => (
        <Row
          key={position}
          title={t(kind, { name: actorName, dates: format.period(before) })}
          subtitle={format.moment(at)}
        />
      ))}
    </Section>
  );
}
