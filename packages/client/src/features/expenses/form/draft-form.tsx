import { refusalToDelete } from "@hr/rules/expenses/deletion";
import { receiptThresholdPassed, warningsOf, type ExpenseLine } from "@hr/rules/expenses/review";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { Header } from "../../../navigation/header.tsx";
import { useCommonText } from "../../../text/common-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { DraftReceiptList } from "../../receipts/draft-receipt-list.tsx";
import { ReceiptSources } from "../../receipts/receipt-sources.tsx";
import { Amendments } from "../amendments/amendments.tsx";
import { ExpenseHeading } from "../detail/expense-heading.tsx";
import { useExpenseText } from "../text.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { Warnings } from "../warnings.tsx";
import { CostFields, MerchantAndDate } from "./cost-fields.tsx";
import { DetailFields } from "./detail-fields.tsx";
import { DraftNotices } from "./draft-notices.tsx";
import { PaidByField } from "./paid-by-field.tsx";
import { putOnTrip } from "./put-on-trip.ts";
import { ReadingNotice } from "./reading-notice.tsx";
import { ReceiptDateOffer } from "./receipt-date-offer.tsx";
import { useFormText } from "./text.ts";
import { useDraft, type DraftSubject } from "./use-draft.ts";
import type { ExpenseForm } from "./values.ts";

export function DraftForm({ onStartOver, ...subject }: DraftSubject & { onStartOver: () => void }): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const common = useCommonText();
  const confirm = useConfirm();
  const { id, expense, options } = subject;
  const { form, preview, receipts, ...draft } = useDraft(subject);
  const fields = { form, preview, options };

  const line: ExpenseLine = { id, status: "draft", reportId: null, setByTrip: false, ...expense, ...preview.facts };
  const asksWhoPaid = options.hasCompanyCard && !line.setByTrip && line.category?.kind !== "mileage";
  const mayDelete = expense !== undefined && refusalToDelete(expense) === null;
  const warnings = warningsOf(line, options);
  const threshold = receipts.all.length === 0 ? receiptThresholdPassed(line, options.policies) : null;
  const noteHint = warnings.some(({ limit }) => limit !== null) ? t("noteNeeded") : undefined;

  async function askToDelete(): Promise<void> {
    const question = {
      title: t("deleteTitle"),
      message: t("deleteMessage"),
      action: common("delete"),
      destructive: true,
    };
    if (await confirm(question)) draft.deleteAndLeave();
  }

  return (
    <FormScreen
      form={form}
      action={line.reportId ? t("submitReport") : words("submit")}
      otherActions={<Button kind="secondary" label={t("saveDraft")} onPress={draft.saveAndLeave} />}
    >
      <Header
        title={expense ? undefined : t("newExpense")}
        actions={mayDelete ? [{ icon: Trash, label: t("deleteExpense"), onPress: askToDelete }] : []}
      />
      {draft.isOutdated && (
        <Banner
          tone="warning"
          message={t("changedElsewhere")}
          action={{ label: t("showLatest"), onPress: onStartOver }}
        />
      )}
      {expense && <DraftNotices expense={expense} writes={draft.writes} />}
      {draft.awaitsSuggestions && <ReadingNotice receipts={receipts.all} options={options} draft={draft} />}
      {expense?.setByTrip && <ExpenseHeading expense={expense} footnote={t("setByTrip")} />}

      {!line.setByTrip && <CostFields {...fields} />}
      {asksWhoPaid && <PaidByField {...fields} stored={expense} />}
      {!line.setByTrip && <MerchantAndDate {...fields} />}
      {expense && <ReceiptDateOffer form={form} receipts={expense.receipts} />}
      {(line.category?.kind !== "mileage" || receipts.all.length > 0) && (
        <Stack gap="s">
          <DraftReceiptList receipts={receipts} />
          <ReceiptSources takePhoto={draft.takePhoto} onFiles={draft.addReceipts} />
          {threshold !== null && (
            <FieldNote hint={t("receiptNeeded", { amount: threshold, currency: options.accountingCurrency })} />
          )}
        </Stack>
      )}
      <TripOffer form={form} options={options} />
      <Warnings warnings={warnings} />
      <form.Field name="note">{(field) => <field.Text kind="note" label={words("note")} hint={noteHint} />}</form.Field>
      <DetailFields {...fields} stored={expense} />
      {expense && <Amendments expense={expense} />}
    </FormScreen>
  );
}

/** Offers the trip that the expense's date falls in, with its project and customer. */
function TripOffer({ form, options }: { form: ExpenseForm; options: ExpenseOptions }): ReactNode {
  const t = useFormText();
  const { date, tripId } = form.values;
  const trip = options.trips.find(({ start, end }) => start <= date && date <= end);
  if (!trip || tripId) return null;

  const accept = (): void => putOnTrip(form, trip);
  return <Banner message={t("tripOffer", { name: trip.name })} action={{ label: t("addToTrip"), onPress: accept }} />;
}
