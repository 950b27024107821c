import { parseInput } from "@hr/rules/input/parse-input";
import { PAYMENT_ROUTES, runInput, type RunInput } from "@hr/rules/reimbursements/run";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useDateQuestion } from "../../expenses/corrections/use-date-question.ts";
import { useReimbursementsText } from "../text.ts";
import { TotalHeading } from "../total-heading.tsx";
import { CompanyPaidNote } from "./company-paid-note.tsx";
import { MissingDetails, MissingSettings } from "./obstacles.tsx";
import { useDuePayments, useNextRun } from "./queries.ts";
import { useRunsText } from "./text.ts";

const START_RUN = graphql(`
  mutation StartPaymentRun($input: PaymentRunInput!) {
    id: startPaymentRun(input: $input)
  }
`);

export default function NewRunScreen(): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const navigator = useNavigator();
  const { currency } = useWorkplace().organisation;
  const startRun = useApiMutation(START_RUN, COMPANY_WIDE_TIMEOUT_MS);
  const form = useForm<RunInput>({
    initial: { route: currency === "EUR" ? "bank" : "payroll", date: useToday(), skipIncomplete: false },
    async save(values) {
      navigator.replace("paymentRun", await startRun({ input: parseInput(runInput, { ...values, skipIncomplete }) }));
    },
  });
  const { route, date } = form.values;
  const asking = useDateQuestion(form, date);
  const incomplete = useDuePayments({ incompleteFor: route });
  const hasIncomplete = Boolean(incomplete.data?.length);
  const skipIncomplete = hasIncomplete && form.values.skipIncomplete;
  const nextRun = useNextRun(skipIncomplete ? route : undefined);
  const routes = PAYMENT_ROUTES.map((value) => ({ value, label: words(value) }));

  return (
    <FormScreen form={asking} action={t("start")}>
      {nextRun && <TotalHeading total={nextRun.total} caption={t("readyFor", { count: nextRun.payees })} />}
      <CompanyPaidNote count={nextRun?.companyPaidExpenses ?? 0} />
      <form.Field name="route">{(field) => <field.Segments label={t("route")} options={routes} />}</form.Field>
      {nextRun?.people !== 0 && <MissingSettings route={route} />}
      <form.Field name="date">{(field) => <field.Date label={t("payOn")} hint={t("startHint")} />}</form.Field>
      {hasIncomplete && (
        <>
          <MissingDetails route={route} people={incomplete} />
          <form.Field name="skipIncomplete">
            {(field) => <field.Switch label={t("skip")} hint={t("skipHint")} />}
          </form.Field>
        </>
      )}
    </FormScreen>
  );
}
