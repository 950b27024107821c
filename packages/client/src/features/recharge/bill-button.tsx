import { parseInput } from "@hr/rules/input/parse-input";
import { invoiceInput, type InvoiceInput, type StatementScope } from "@hr/rules/recharge/statement";
import { sumOf } from "@hr/rules/sum";
import { useState, type ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../api/create-api.ts";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { isSame } from "../../forms/merge-edits.ts";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Actions } from "../../ui/layout/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { StatementTotal } from "./statement-total.tsx";
import type { Statement } from "./statement.ts";
import { useRechargeText } from "./text.ts";
import { UnpricedHours } from "./unpriced-hours.tsx";

const BILL_STATEMENT = graphql(`
  mutation BillStatement(
    $scope: RechargeScope!
    $invoiceReference: String!
    $total: MinorUnits!
    $minutes: Int
    $hoursAmount: MinorUnits
  ) {
    id: billStatement(
      scope: $scope
      invoiceReference: $invoiceReference
      total: $total
      minutes: $minutes
      hoursAmount: $hoursAmount
    )
  }
`);

interface Props {
  scope: StatementScope;
  statement: Statement;
}

function figuresOf({
  total,
  hours,
  hoursAmount,
}: Statement): Omit<InvoiceInput, "invoiceReference"> & { minutes: number } {
  return { total, minutes: sumOf(hours, ({ minutes }) => minutes), hoursAmount: hoursAmount ?? 0 };
}

export function BillButton(props: Props): ReactNode {
  const t = useRechargeText();
  const [billing, setBilling] = useState(false);
  return (
    <>
      <Actions>
        <Button label={t("markBilled")} onPress={() => setBilling(true)} />
      </Actions>
      {billing && <InvoiceSheet {...props} onClose={() => setBilling(false)} />}
    </>
  );
}

function InvoiceSheet({ scope, statement: latest, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useRechargeText();
  const format = useFormat();
  const navigator = useNavigator();
  const bill = useApiMutation(BILL_STATEMENT, COMPANY_WIDE_TIMEOUT_MS);
  // The invoice is written from these figures, so they hold still until the member asks for newer ones.
  const [shown, setShown] = useState(latest);
  const figures = figuresOf(shown);
  const form = useForm({
    initial: { invoiceReference: "" },
    async save({ invoiceReference }) {
      const billed = await bill({ scope, ...parseInput(invoiceInput, { invoiceReference, ...figures }) });
      onClose();
      navigator.replace("billedStatement", billed);
    },
  });

  return (
    <FormSheet form={form} title={t("markBilled")} action={t("confirm")} onClose={onClose}>
      <StatementTotal statement={shown} caption={format.period(scope)}>
        {figures.minutes !== 0 && <Text>{t("andHours", { hours: format.duration(figures.minutes) })}</Text>}
      </StatementTotal>
      <UnpricedHours minutes={shown.unpricedMinutes} message={t("unpricedDraft")} />
      {!isSame(figuresOf(latest), figures) && (
        <Banner
          tone="warning"
          message={t("changed")}
          action={{ label: t("showLatest"), onPress: () => setShown(latest) }}
        />
      )}
      <form.Field name="invoiceReference">
        {(field) => <field.Text kind="code" label={t("invoiceReference")} hint={t("invoiceHint")} />}
      </form.Field>
    </FormSheet>
  );
}
