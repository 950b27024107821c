import { Refusal } from "@hr/rules/refusals/refusal";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useOnline } from "../../../api/use-online.ts";
import { useDevice } from "../../../device/device-context.ts";
import type { KeptFile, Photos } from "../../../device/device.ts";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { showToast } from "../../../ui/toasts.tsx";
import { acceptFiles } from "../../receipts/accept-files.ts";
import { attachReceiptCommand } from "../../receipts/commands.ts";
import { useDraftReceipts, type DraftReceipts } from "../../receipts/use-draft-receipts.ts";
import { photographFor } from "../camera.ts";
import type { Expense } from "../expense.ts";
import { untilSent } from "../queued-expenses.ts";
import { useExpenseText } from "../text.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { lastVehicle, newExpense } from "./last-choices.ts";
import { useDraftWrites, type DraftWrites } from "./use-draft-writes.ts";
import { useReading, type Reading } from "./use-reading.ts";
import { valuesOf, type ExpenseForm, type ExpenseValues } from "./values.ts";

const SUBMIT_EXPENSE = graphql(`
  mutation SubmitExpense($id: Id!) {
    submitExpense(id: $id)
  }
`);

export interface DraftSubject {
  id: string;
  /** Undefined until it is first saved. */
  expense: Expense | undefined;
  tripId: string | undefined;
  options: ExpenseOptions;
}

interface DraftEditor {
  form: ExpenseForm;
  reading: Reading;
  writes: DraftWrites;
  receipts: DraftReceipts;
  /** The expense has changed on the server since the form took its values. */
  isOutdated: boolean;
  takePhoto: Photos["take"];
  addReceipts: (files: KeptFile[]) => Promise<void>;
  saveAndLeave: () => void;
  deleteAndLeave: () => void;
}

export function useDraft({ id, expense, tripId, options }: DraftSubject): DraftEditor {
  const t = useExpenseText();
  const device = useDevice();
  const queue = useQueue();
  const navigator = useNavigator();
  const online = useOnline();
  const today = useToday();
  const locale = useLocale().tag;
  const { member } = useWorkplace();
  const submitExpense = useApiMutation(SUBMIT_EXPENSE);
  const writes = useDraftWrites(id);
  const receipts = useDraftReceipts(id, expense?.receipts ?? []);

  const [saved, setSaved] = useState(() => ({
    revision: expense?.revision ?? null,
    values: valuesOf(expense ?? newExpense(options, today, tripId), { locale, vehicle: lastVehicle(options) }),
  }));
  const form = useForm({ initial: saved.values, save: saveAndSubmit });
  const reading = useReading(form.values, options, expense);
  const draft = { ...reading.facts, id, editedFrom: saved.revision };

  async function save(values: ExpenseValues): Promise<void> {
    if (reading.fault) throw reading.fault;
    setSaved({ values, revision: await writes.save(draft) });
  }

  async function saveAndSubmit(values: ExpenseValues): Promise<void> {
    await save(values);
    if (!online) showToast(t("keptAsDraft"));
    await untilSent(queue, [id]);
    await submitExpense({ id });
    showToast(t("sentForApproval"));
    navigator.back();
  }

  // A receipt alone starts the draft, so it uploads while the rest is typed.
  async function attach(files: KeptFile[]): Promise<void> {
    if (!expense) {
      setSaved({ values: reading.fault ? saved.values : form.values, revision: await writes.save(draft) });
    }
    for (const file of files) await queue.add(attachReceiptCommand, { expenseId: id, file });
  }

  const hasGotItsReceipt =
    form.failure instanceof Refusal && form.failure.code === "RECEIPT_REQUIRED" && receipts.all.length > 0;
  return {
    form: {
      ...form,
      failure: hasGotItsReceipt ? null : form.failure,
      // The draft is saved also when its submission is refused.
      unsaved: JSON.stringify(form.values) !== JSON.stringify(saved.values),
    },
    reading,
    writes,
    receipts,
    isOutdated: expense !== undefined && !writes.isQueued && expense.revision !== saved.revision,
    // Figures that cannot be read yet must not blank the saved ones.
    takePhoto: () => photographFor({ ...draft, ...(reading.fault && expense) }, device, member.id),
    addReceipts: (chosen) => acceptFiles(device.files, chosen, attach),
    saveAndLeave: () => form.submitWith((values) => save(values).then(navigator.back)),
    deleteAndLeave: () => form.submitWith(() => writes.remove().then(navigator.back)),
  };
}
