import { PAYMENT_METHODS } from "@hr/rules/expenses/expense";
import { hasMinusSign, withMinusSign } from "@hr/rules/money/typed-money";
import { usesProjects } from "@hr/rules/organisation/areas";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useState, type ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useArea } from "../../../session/use-access.ts";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { customerLookup } from "../../organisation/lookups.ts";
import { projectLookup } from "../../projects/lookups.ts";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import type { FieldsProps } from "./cost-fields.tsx";
import { PaidByField } from "./paid-by-field.tsx";
import { SplitFields } from "./split-fields.tsx";
import { useFormText } from "./text.ts";
import { customerOfProject } from "./use-preview.ts";
import { VatFields } from "./vat-fields.tsx";

const FOLDED_FIELDS = ["project", "customer", "tripId", "vat", "moreVat", "splits"];

type Props = FieldsProps & { stored: Expense | undefined };

/** The fields that most expenses leave alone. They unfold on request, or when one of them is refused. */
export function DetailFields(props: Props): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const { failure } = props.form;
  const { project, customer, trip, paymentMethod, rechargeable, paidBy, category } = props.preview.facts;
  const hint = t(usesProjects(useWorkplace().flags) ? "moreDetailsHint" : "paymentDetailsHint");
  const [open, setOpen] = useState(false);
  if (!open && failure instanceof Refusal && FOLDED_FIELDS.some((field) => failure.field?.startsWith(field)))
    setOpen(true);

  const isPurchase = category?.kind !== "mileage" && !props.stored?.setByTrip;
  if (open) {
    return (
      <>
        <BookingFields {...props} />
        {isPurchase && <PaymentFields {...props} />}
        {isPurchase && <VatFields {...props} />}
        {isPurchase && <SplitFields {...props} />}
      </>
    );
  }

  const chosen = [
    project?.name,
    customer?.name,
    trip?.name,
    isPurchase && paymentMethod !== "card" && words(paymentMethod),
    rechargeable && words("rechargeable"),
    paidBy !== "employee" && !props.options.hasCompanyCard && words(paidBy),
  ];
  return (
    <Section>
      <Row
        title={t("moreDetails")}
        subtitle={chosen.filter(Boolean).join(" · ") || hint}
        onPress={() => setOpen(true)}
      />
    </Section>
  );
}

function BookingFields({ form, preview, options, stored }: Props): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const hasProjects = usesProjects(useWorkplace().flags);
  const hasRecharge = useArea("recharge");
  const hasTrips = useArea("trips");
  // A card's statement can come after the trip was closed, and a closed trip is not offered.
  const tripHint = hasTrips && preview.facts.charge && !preview.facts.trip ? t("closedTripHint") : undefined;
  const fixedCustomer = customerOfProject(options, form.values.project) && preview.facts.customer;
  const projectHint = fixedCustomer ? t("projectsCustomer", { name: fixedCustomer.name }) : undefined;
  const tripNames = new Map(
    [...options.trips, ...(stored?.trip ? [stored.trip] : [])].map(({ id, name }) => [id, name]),
  );
  const trips = [{ value: null, label: t("noTrip") }, ...[...tripNames].map(([value, label]) => ({ value, label }))];

  return (
    <>
      {hasProjects && (
        <form.Field name="project">
          {(field) => <field.Lookup optional lookup={projectLookup} label={words("project")} hint={projectHint} />}
        </form.Field>
      )}
      {hasProjects && !fixedCustomer && (
        <form.Field name="customer">
          {(field) => <field.Lookup optional lookup={customerLookup} label={words("customer")} />}
        </form.Field>
      )}
      {hasRecharge && (
        <form.Field name="rechargeable">{(field) => <field.Switch label={words("rechargeable")} />}</form.Field>
      )}
      {(tripNames.size > 0 || tripHint !== undefined) && !stored?.setByTrip && (
        <form.Field name="tripId">
          {(field) => <field.Select label={words("trip")} hint={tripHint} options={trips} />}
        </form.Field>
      )}
    </>
  );
}

/** Whoever has a company card was asked who paid further up. */
function PaymentFields(props: Props): ReactNode {
  const { form, options, preview } = props;
  const t = useFormText();
  const words = useExpenseText();
  const methods = PAYMENT_METHODS.map((method) => ({ value: method, label: words(method) }));
  return (
    <>
      {!options.hasCompanyCard && <PaidByField {...props} />}
      {preview.facts.paidBy !== "companyCard" && (
        <form.Field name="paymentMethod">
          {(field) => <field.Segments label={words("paymentMethod")} options={methods} />}
        </form.Field>
      )}
      {!preview.facts.charge && (
        <SwitchField
          label={words("refund")}
          hint={t("refundHint")}
          value={hasMinusSign(form.values.amount)}
          onChange={(isOn) => form.set("amount", withMinusSign(form.values.amount, isOn))}
        />
      )}
    </>
  );
}
