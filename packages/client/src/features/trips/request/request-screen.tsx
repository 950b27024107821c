import { usesProjects } from "@hr/rules/organisation/areas";
import type { ReactNode } from "react";
import { Editor } from "../../../forms/editor.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { customerLookup } from "../../organisation/lookups.ts";
import { projectLookup } from "../../projects/lookups.ts";
import { useTripsText } from "../text.ts";
import { TRIP, type Trip } from "../trip-query.ts";
import { PrepaidItemsField } from "./prepaid-items-field.tsx";
import { useTripRequestText } from "./text.ts";
import { useCustomerOf, useTripForm, type TripValues } from "./use-trip-form.ts";

export default function TripRequestScreen({ id }: { id?: string }): ReactNode {
  return (
    <Editor document={TRIP} id={id}>
      {(trip) => <TripForm trip={trip} />}
    </Editor>
  );
}

function TripForm({ trip }: { trip: Trip | null }): ReactNode {
  const t = useTripRequestText();
  const words = useTripsText();
  const money = useAccountingMoney();
  const form = useTripForm(trip);
  const hasProjects = usesProjects(useWorkplace().flags);

  function keepEndAfterStart({ value: start }: { value: string }): void {
    if (start > form.values.end) form.set("end", start);
  }

  return (
    <FormScreen form={form} action={t("send")}>
      <form.Field name="destination">{(field) => <field.Text kind="name" label={words("destination")} />}</form.Field>
      <form.Field name="abroad">{(field) => <field.Switch label={words("abroad")} />}</form.Field>
      <form.Field name="purpose">{(field) => <field.Text label={words("purpose")} />}</form.Field>
      <form.Field name="start" listeners={{ onChange: keepEndAfterStart }}>
        {(field) => <field.Date label={words("start")} />}
      </form.Field>
      <form.Field name="end">{(field) => <field.Date label={words("end")} />}</form.Field>
      <form.Field name="budget">
        {(field) => <field.Text kind="decimal" label={money.label(words("budget"))} hint={t("budgetHint")} />}
      </form.Field>
      {hasProjects && <ProjectFields form={form} />}
      <form.Field name="prepaidItems">{() => <PrepaidItemsField />}</form.Field>
      <form.Field name="advance">
        {(field) => <field.Text kind="decimal" label={money.label(words("advance"))} hint={t("advanceHint")} />}
      </form.Field>
    </FormScreen>
  );
}

function ProjectFields({ form }: { form: Form<TripValues> }): ReactNode {
  const t = useTripRequestText();
  const words = useTripsText();
  const projectCustomer = useCustomerOf(form.values.project);

  return (
    <>
      <form.Field name="project">
        {(field) => (
          <field.Lookup
            optional
            lookup={projectLookup}
            label={words("project")}
            hint={projectCustomer ? t("forCustomer", { name: projectCustomer }) : undefined}
          />
        )}
      </form.Field>
      {projectCustomer === null && (
        <form.Field name="customer">
          {(field) => <field.Lookup optional lookup={customerLookup} label={words("customer")} />}
        </form.Field>
      )}
    </>
  );
}
