import { checkDate } from "@hr/rules/input/fields";
import { defaultReturnDate } from "@hr/rules/people/employment";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Text } from "../../../ui/text.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const REACTIVATE = graphql(`
  mutation ReactivatePerson($id: Id!, $hireDate: Date, $sameEmployment: Boolean! = false) {
    reactivatePerson(id: $id, hireDate: $hireDate, sameEmployment: $sameEmployment)
  }
`);

export function ReactivateSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = usePeopleText();
  const today = useToday();
  const reactivate = useApiMutation(REACTIVATE);
  const returnDate = person.employed ? defaultReturnDate(person, today) : null;
  const form = useForm({
    initial: { sameEmployment: returnDate === null, hireDate: returnDate ?? "" },
    async save({ sameEmployment, hireDate }) {
      if (!sameEmployment) checkDate(hireDate, "hireDate");
      await reactivate({ id: person.id, sameEmployment, hireDate: sameEmployment ? null : hireDate });
      onClose();
    },
  });
  const { sameEmployment } = form.values;

  return (
    <FormSheet
      form={form}
      title={t("reactivateTitle", { name: person.name })}
      action={t("reactivateNow")}
      onClose={onClose}
    >
      <Text colour="muted">{t("reactivateMessage")}</Text>
      {returnDate !== null && (
        <Section>
          <ChoiceRow
            role="radio"
            title={t("newEmployment")}
            subtitle={t("newEmploymentHint")}
            checked={!sameEmployment}
            onPress={() => form.set("sameEmployment", false)}
          />
          <ChoiceRow
            role="radio"
            title={t("sameEmployment")}
            subtitle={t("sameEmploymentHint", { day: person.hireDate })}
            checked={sameEmployment}
            onPress={() => form.set("sameEmployment", true)}
          />
        </Section>
      )}
      {!sameEmployment && <form.Field name="hireDate">{(field) => <field.Date label={t("hireDate")} />}</form.Field>}
    </FormSheet>
  );
}
