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
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Actions } from "../../ui/layout/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { TotalHeading } from "../reimbursements/total-heading.tsx";
import { useRechargeText } from "./text.ts";

const BILL_STATEMENT = graphql(`
  mutation BillStatement($scope: RechargeScope!, $invoiceReference: String!, $total: MinorUnits!, $minutes: Int) {
    id: billStatement(scope: $scope, invoiceReference: $invoiceReference, total: $total, minutes: $minutes)
  }
`);

interface Props {
  scope: StatementScope;
  total: MinorUnits;
  minutes: number;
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

function InvoiceSheet({ scope, onClose, ...latest }: Props & { onClose: () => void }): ReactNode {
  const t = useRechargeText();
  const format = useFormat();
  const navigator = useNavigator();
  const bill = useApiMutation(BILL_STATEMENT);
  // The invoice is written from these figures, so they hold still until the member asks for newer ones.
  const [{ total, minutes }, setShown] = useState(latest);
  const form = useForm({
    initial: { invoiceReference: "" },
    async save({ invoiceReference }) {
      const billed = await bill({ scope, ...parseInput(invoiceInput, { invoiceReference, total, minutes }) });
      onClose();
      navigator.replace("billedStatement", billed);
    },
  });

  return (
    <FormSheet form={form} title={t("markBilled")} action={t("confirm")} onClose={onClose}>
      <TotalHeading total={total} caption={format.period(scope)}>
        {minutes !== 0 && <Text>{t("andHours", { hours: format.duration(minutes) })}</Text>}
      </TotalHeading>
      {(latest.total !== total || latest.minutes !== minutes) && (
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
