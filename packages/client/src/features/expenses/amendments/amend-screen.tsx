import { isApprovedExpense } from "@hr/rules/expenses/lifecycle";
import { isIncrease } from "@hr/rules/expenses/price";
import type { ReactNode } from "react";
import { Editor } from "../../../forms/editor.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useArea } from "../../../session/use-access.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { ONE_EXPENSE, type Expense } from "../expense.ts";
import { CostFields, MerchantAndDate } from "../form/cost-fields.tsx";
import { DetailFields } from "../form/detail-fields.tsx";
import { PaidByField } from "../form/paid-by-field.tsx";
import { useExpenseOptions, type ExpenseOptions } from "../use-expense-options.ts";
import { ReceiptChangeField } from "./receipt-change.tsx";
import { useAmendmentText } from "./text.ts";
import { useAmendment } from "./use-amendment.ts";

/** HR's own trips and routes say nothing about someone else's expense. */
const NOTHING_PERSONAL = { trips: [], expenses: [] };

export default function AmendScreen({ id }: { id: string }): ReactNode {
  const hasCompanyCard = useArea("cards");
  return (
    <Loaded query={useExpenseOptions()}>
      {(options) => (
        <Editor document={ONE_EXPENSE} id={id}>
          {(expense) =>
            expense && <AmendForm expense={expense} options={{ ...options, ...NOTHING_PERSONAL, hasCompanyCard }} />
          }
        </Editor>
      )}
    </Loaded>
  );
}

function AmendForm({ expense, options }: { expense: Expense; options: ExpenseOptions }): ReactNode {
  const t = useAmendmentText();
  const { form, preview, receiptChange, setReceiptChange } = useAmendment(expense, options);
  const fields = { form, preview, options };
  const isPaid = expense.status === "reimbursed";

  return (
    <FormScreen form={form} action={t("saveAmendment")}>
      {isPaid && <Banner message={t("alreadyPaid")} />}
      <form.Field name="reason">{(field) => <field.Text label={t("reason")} hint={t("reasonHint")} />}</form.Field>
      <CostFields {...fields} />
      {isIncrease(expense, preview.facts) && (
        <Banner tone="warning" message={t(isApprovedExpense(expense) ? "increaseWaits" : "needsApproval")} />
      )}
      <ReceiptChangeField receipts={expense.receipts} change={receiptChange} onChange={setReceiptChange} />
      <MerchantAndDate {...fields} />
      {options.hasCompanyCard && preview.facts.category?.kind === "purchase" && (
        <PaidByField {...fields} stored={expense} />
      )}
      <DetailFields {...fields} stored={{ ...expense, setByTrip: false }} />
    </FormScreen>
  );
}
