import { randomUUID } from "node:crypto";
import { anExpense } from "@hr/testing/expenses";
import { aReceipt, ATTACH_RECEIPT, PHOTO, RECEIPT_LINK, RECEIPT_PAGE, REMOVE_RECEIPT } from "@hr/testing/receipts";
import { only, OWNER_MANAGER_AND_HR, withFinance } from "../answers.ts";

async function aDraftWithReceipt({ employee }) {
  const expense = await anExpense(employee);
  return { expenseId: expense.id, id: await aReceipt(employee, expense) };
}

// Those who may not upload name an upload that does not exist.
const uploadOf = (caller) => caller.upload(PHOTO).catch(() => randomUUID());

export const operations = {
  receiptLink: { answers: withFinance(OWNER_MANAGER_AND_HR), document: RECEIPT_LINK, arrange: aDraftWithReceipt },
  receiptPage: { answers: withFinance(OWNER_MANAGER_AND_HR), document: RECEIPT_PAGE, arrange: aDraftWithReceipt },
  attachReceipt: {
    answers: only("owner"),
    document: ATTACH_RECEIPT,
    arrange: ({ employee }) => anExpense(employee),
    variables: async ({ id }, caller) => ({
      write: caller.newWrite(),
      expenseId: id,
      uploadId: await uploadOf(caller),
    }),
  },
  removeReceipt: {
    answers: only("owner"),
    document: REMOVE_RECEIPT,
    arrange: aDraftWithReceipt,
    variables: (receipt, caller) => ({ ...receipt, write: caller.newWrite() }),
  },
};
