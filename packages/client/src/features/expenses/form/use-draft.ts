import { gapOf } from "@hr/rules/expenses/review";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useRef, useState } from "react";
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
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { acceptFiles } from "../../receipts/accept-files.ts";
import { attachReceiptCommand } from "../../receipts/commands.ts";
import { useDraftReceipts, type DraftReceipts } from "../../receipts/use-draft-receipts.ts";
import { photographFor } from "../camera.ts";
import type { Draft } from "../commands.ts";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { untilSent } from "../until-sent.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { lastVehicle, newExpense } from "./last-choices.ts";
import { usePutOnTripOnceLoaded } from "./put-on-trip.ts";
import { useDraftWrites, type DraftWrites } from "./use-draft-writes.ts";
import { usePreview, type Preview } from "./use-preview.ts";
import { useSuggestions } from "./use-suggestions.ts";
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

export interface DraftEditor {
  form: ExpenseForm;
  preview: Preview;
  writes: DraftWrites;
  receipts: DraftReceipts;
  /** The expense has changed on the server since the form took its values. */
  isOutdated: boolean;
  /** As last saved, it leaves its amount to a receipt. */
  awaitsSuggestions: boolean;
  takePhoto: Photos["take"];
  addReceipts: (files: KeptFile[]) => Promise<void>;
  saveThen: (next: () => Promise<void>) => void;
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
  const trip = options.trips.find((open) => open.id === tripId);
  usePutOnTripOnceLoaded(form, trip);
  const preview = usePreview(form.values, options, expense);
  const untouched = useSuggestions(form, preview.facts, expense);
  const draft = { ...preview.facts, id, editedFrom: saved.revision, untouched };
  // Whoever saves and leaves has seen the date, so a later reading only offers another.
  const withDateKept = { ...draft, untouched: untouched.filter((field) => field !== "date") };

  // A photo and a save can overlap, and each starts from what an earlier render knew.
  // So they take turns, and each write names the one before it.
  const lastRevision = useRef(saved.revision);
  const withDraftLock = (work: () => Promise<void>): Promise<void> => device.withLock(`draft ${id}`, work);

  async function write(values: ExpenseValues, version: Draft): Promise<void> {
    lastRevision.current = await writes.save({ ...version, editedFrom: lastRevision.current });
    setSaved({ values, revision: lastRevision.current });
  }

  async function save(values: ExpenseValues, version = draft): Promise<void> {
    if (preview.fault) throw preview.fault;
    await withDraftLock(() => write(values, version));
  }

  // What is submitted is what was on screen: a receipt that is read meanwhile neither changes nor completes it.
  async function saveAndSubmit(values: ExpenseValues): Promise<void> {
    const gap = gapOf(preview.facts);
    await save(values, online && !gap ? { ...draft, untouched: [] } : draft);
    if (!online) showToast(t("keptAsDraft"));
    await untilSent(queue, [id]);
    if (gap) throw gap;
    await submitExpense({ id });
    showToast(t("sentForApproval"));
    navigator.back();
  }

  // A receipt alone starts the draft, so it uploads while the rest is typed.
  function attach(files: KeptFile[]): Promise<void> {
    return withDraftLock(async () => {
      if (lastRevision.current === null) await write(preview.fault ? saved.values : form.values, draft);
      for (const file of files) await queue.add(attachReceiptCommand, { expenseId: id, file });
    });
  }

  const hasGotItsReceipt =
    form.failure instanceof Refusal && form.failure.code === "RECEIPT_REQUIRED" && receipts.all.length > 0;
  const suggested = Object.fromEntries(untouched.map((field) => [field, form.values[field]]));
  return {
    form: {
      ...form,
      failure: hasGotItsReceipt ? null : form.failure,
      // The draft is saved also when its submission is refused.
      unsaved: JSON.stringify(form.values) !== JSON.stringify({ ...saved.values, ...suggested }),
    },
    preview,
    writes,
    receipts,
    isOutdated: expense !== undefined && !writes.isQueued && expense.revision !== saved.revision,
    awaitsSuggestions: expense?.untouched.includes("amount") === true && !expense.journey,
    // Figures that cannot be read yet must not blank the saved ones.
    takePhoto: () => photographFor({ ...draft, ...(preview.fault && expense) }, device, member.id),
    addReceipts: (chosen) => acceptFiles(device.files, chosen, attach),
    saveThen: (next) => form.submitWith((values) => save(values).then(next)),
    saveAndLeave: () => form.submitWith((values) => save(values, withDateKept).then(navigator.back)),
    deleteAndLeave: () => form.submitWith(() => writes.remove().then(navigator.back)),
  };
}
