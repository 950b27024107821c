import { can } from "@hr/rules/accounts/access";
import { checkDate } from "@hr/rules/input/fields";
import { defaultLeavingDate } from "@hr/rules/people/employment";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Banner } from "../../../ui/banner.tsx";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { Text } from "../../../ui/text.tsx";
import { SuccessorField } from "../person-fields.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const DEACTIVATE = graphql(`
  mutation DeactivatePerson($id: Id!, $successorId: Id, $leavingDate: Date, $neverStarted: Boolean! = false) {
    deactivatePerson(id: $id, successorId: $successorId, leavingDate: $leavingDate, neverStarted: $neverStarted)
  }
`);

export function DeactivateSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = usePeopleText();
  const today = useToday();
  const deactivate = useApiMutation(DEACTIVATE);
  const suggestedDate = defaultLeavingDate(person, today);
  const form = useForm({
    initial: {
      neverStarted: person.employed && suggestedDate === null,
      leavingDate: suggestedDate ?? today,
      successorId: choiceOf(person.successorId, person.successorName) ?? choiceOf(person.managerId, person.managerName),
    },
    async save({ neverStarted, leavingDate, successorId }) {
      if (!neverStarted) checkDate(leavingDate, "leavingDate");
      await deactivate({
        id: person.id,
        neverStarted,
        leavingDate: neverStarted ? null : leavingDate,
        successorId: successorId?.id ?? null,
      });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t("deactivateTitle", { name: person.name })}
      action={t("deactivateNow")}
      onClose={onClose}
    >
      <Text colour="muted">{t("deactivateMessage")}</Text>
      {person.employed && (person.status !== "joined" || suggestedDate === null) && (
        <form.Field name="neverStarted">
          {(field) => <field.Switch label={t("neverStarted")} hint={t("neverStartedHint")} />}
        </form.Field>
      )}
      {person.employed && !form.values.neverStarted && (
        <form.Field name="leavingDate">
          {(field) => <field.Date label={t("leavingDate")} hint={t("leavingDateHint")} />}
        </form.Field>
      )}
      {can(person, "team.lead") && (
        <form.Field name="successorId">{() => <SuccessorField personId={person.id} />}</form.Field>
      )}
      {person.isFallbackApprover && <Banner tone="warning" message={t("isFallback")} />}
    </FormSheet>
  );
}
