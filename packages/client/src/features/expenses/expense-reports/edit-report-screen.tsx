import { monthOf } from "@hr/rules/calendar/dates";
import { reportInput } from "@hr/rules/expenses/expense";
import { freeExpenses } from "@hr/rules/expenses/listing";
import { totalsOf } from "@hr/rules/expenses/price";
import { parseInput } from "@hr/rules/input/parse-input";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Editor } from "../../../forms/editor.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import type { Expense } from "../expense.ts";
import { untilSent } from "../until-sent.ts";
import { useExpenseOptions, type ExpenseOptions } from "../use-expense-options.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { useReportText } from "./text.ts";
import { EXPENSE_REPORT, type Report } from "./use-report.ts";

const SAVE_REPORT = graphql(`
  mutation SaveExpenseReport($input: ExpenseReportInput!) {
    saveExpenseReport(input: $input)
  }
`);

/** A new report starts with every complete draft picked, or with those of the trip named. */
export default function EditReportScreen({ id, tripId }: { id?: string; tripId?: string }): ReactNode {
  return (
    <Loaded query={useExpenseOptions()}>
      {(options) => (
        <Editor document={EXPENSE_REPORT} id={id}>
          {(report) => <ReportForm report={report} options={options} tripId={tripId} />}
        </Editor>
      )}
    </Loaded>
  );
}

interface Props {
  report: Report | null;
  options: ExpenseOptions;
  tripId: string | undefined;
}

interface Values {
  title: string;
  /** What the person ticked or unticked, by expense. The rest follow the default, also if they load later. */
  ticks: Record<string, boolean>;
}

function ReportForm({ report, options, tripId }: Props): ReactNode {
  const t = useReportText();
  const money = useAccountingMoney();
  const queue = useQueue();
  const today = useToday();
  const navigator = useNavigator();
  const summaryOf = useExpenseSummary();
  const saveReport = useApiMutation(SAVE_REPORT);
  const form = useForm<Values>({ initial: { title: report?.title ?? "", ticks: {} }, save });

  function isPickedByDefault({ reportId, status, trip, amountBase, category }: Expense): boolean {
    if (report) return reportId === report.id;
    if (status === "rejected") return false;
    return tripId ? trip?.id === tripId : amountBase !== null && category !== null;
  }

  const lines = report?.lines ?? [];
  const loose = freeExpenses(options.expenses).filter(({ id }) => !lines.some((line) => line.id === id));
  const offered = [...lines, ...loose].sort((a, b) => b.date.localeCompare(a.date));
  const picked = offered.filter((expense) => form.values.ticks[expense.id] ?? isPickedByDefault(expense));
  const sharedTrip = picked.every(({ trip }) => trip?.id === picked[0]?.trip?.id) ? picked[0]?.trip : null;
  const suggestedTitle = sharedTrip?.name ?? t("defaultTitle", { month: monthOf(picked[0]?.date ?? today) });

  async function save({ title }: Values): Promise<void> {
    const expenseIds = picked.map(({ id }) => id);
    const input = parseInput(reportInput, { id: report?.id, title: title.trim() || suggestedTitle, expenseIds });
    await untilSent(queue, expenseIds);
    const { saveExpenseReport: id } = await saveReport({ input });
    if (report) navigator.back();
    else navigator.replace("expenseReport", { id });
  }

  if (offered.length === 0) {
    const action = { label: t("addExpense"), onPress: () => navigator.open("expense", { tripId }) };
    return <EmptyState icon={ReceiptText} title={t("nothingToPick")} action={action} />;
  }
  return (
    <FormScreen form={form} action={t("review")}>
      <form.Field name="title">{(field) => <field.Text label={t("title")} placeholder={suggestedTitle} />}</form.Field>
      <Section
        title={t("count", { count: picked.length })}
        aside={<Text variant="strong">{money.format(totalsOf(picked).total)}</Text>}
      >
        {offered.map((expense) => (
          <ChoiceRow
            key={expense.id}
            role="checkbox"
            {...summaryOf(expense)}
            checked={picked.includes(expense)}
            onPress={() => form.set("ticks", { ...form.values.ticks, [expense.id]: !picked.includes(expense) })}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
