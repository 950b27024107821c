import { parseInput } from "@hr/rules/input/parse-input";
import type { MinorUnits } from "@hr/rules/money/currency";
import { invoiceInput, type StatementScope } from "@hr/rules/recharge/statement";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFormat } from "../../text/use-format.ts";
import { Button } from "../../ui/button.tsx";
import { Actions } from "../../ui/screen.tsx";
import { TotalHeading } from "../reimbursements/total-heading.tsx";
import { useRechargeText } from "./text.ts";

const BILL_STATEMENT = graphql(`
  mutation BillStatement($scope: RechargeScope!, $invoiceReference: String!, $total: MinorUnits!) {
    id: billStatement(scope: $scope, invoiceReference: $invoiceReference, total: $total)
  }
`);

interface Props {
  scope: StatementScope;
  total: MinorUnits;
}

export function BillButton(statement: Props): ReactNode {
  const t = useRechargeText();
  const [billing, setBilling] = useState(false);
  return (
    <>
      <Actions>
        <Button label={t("markBilled")} onPress={() => setBilling(true)} />
      </Actions>
      {billing && <InvoiceSheet {...statement} onClose={() => setBilling(false)} />}
    </>
  );
}

function InvoiceSheet({ scope, total, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useRechargeText();
  const format = useFormat();
  const navigator = useNavigator();
  const bill = useApiMutation(BILL_STATEMENT);
  const form = useForm({
    initial: { invoiceReference: "" },
    async save({ invoiceReference }) {
      const billed = await bill({ scope, ...parseInput(invoiceInput, { invoiceReference, total }) });
      onClose();
      navigator.replace("billedStatement", billed);
    },
  });

  return (
    <FormSheet form={form} title={t("markBilled")} action={t("confirm")} onClose={onClose}>
      <TotalHeading total={total} caption={format.period(scope)} />
      <form.Field name="invoiceReference">
        {(field) => <field.Text kind="code" label={t("invoiceReference")} hint={t("invoiceHint")} />}
      </form.Field>
    </FormSheet>
  );
}
