import { amendmentReason, expenseFacts, inputOf } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import { useEffect, useState } from "react";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDevice } from "../../../device/device-context.ts";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useLocale } from "../../../text/locale.ts";
import type { Expense } from "../expense.ts";
import { lastVehicle } from "../form/last-choices.ts";
import { usePreview, type Preview } from "../form/use-preview.ts";
import { valuesOf, type ExpenseForm, type ExpenseValues } from "../form/values.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import type { ReceiptChange } from "./receipt-change.tsx";

const AMEND_EXPENSE = graphql(`
  mutation AmendExpense($input: ExpenseInput!, $reason: String!, $receipt: ReceiptChangeInput) {
    amendExpense(input: $input, reason: $reason, receipt: $receipt)
  }
`);

interface AmendmentEditor {
  form: ExpenseForm;
  preview: Preview;
  receiptChange: ReceiptChange | null;
  setReceiptChange: (change: ReceiptChange | null) => void;
}

export function useAmendment(expense: Expense, options: ExpenseOptions): AmendmentEditor {
  const api = useApi();
  const { files } = useDevice();
  const navigator = useNavigator();
  const amendExpense = useApiMutation(AMEND_EXPENSE);
  const [editedFrom] = useState(expense.revision);
  const [receiptChange, setReceiptChange] = useState<ReceiptChange | null>(null);
  const form = useForm({
    initial: valuesOf(expense, { locale: useLocale().tag, vehicle: lastVehicle(options) }),
    save,
  });
  const preview = usePreview(form.values, options, expense);

  // The device's copy of the file is needed only for as long as it is chosen.
  useEffect(() => (receiptChange ? () => void files.remove(receiptChange.file) : undefined), [files, receiptChange]);

  async function save(values: ExpenseValues): Promise<void> {
    if (preview.fault) throw preview.fault;
    const input = inputOf({ ...parseInput(expenseFacts, preview.facts), id: expense.id, editedFrom });
    const { reason } = parseInput(amendmentReason, values);
    const receipt = receiptChange && {
      uploadId: await api.upload(receiptChange.file),
      oldReceiptId: receiptChange.oldReceiptId,
    };
    await amendExpense({ input, reason, receipt });
    navigator.back();
  }

  return {
    form: { ...form, unsaved: form.unsaved || receiptChange !== null },
    preview,
    receiptChange,
    setReceiptChange,
  };
}
