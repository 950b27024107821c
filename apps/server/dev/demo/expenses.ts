import { randomUUID } from "node:crypto";
import { addDays } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { expenseInput, type ExpenseInput } from "@hr/rules/expenses/expense";
import type { MemberContext } from "../../src/context/context.ts";
import { amendExpense } from "../../src/features/expenses/amendments/amend-expense.ts";
import { saveReport } from "../../src/features/expenses/expense-reports/save-report.ts";
import { submitReport } from "../../src/features/expenses/expense-reports/submit-report.ts";
import { saveExpense } from "../../src/features/expenses/save-expense.ts";
import { prepareFile } from "../../src/features/receipts/prepare-file.ts";
import { insertReceipt, storeReceiptFile } from "../../src/features/receipts/store-receipt.ts";
import { FOUNDER } from "./cast.ts";
import { decideRequest } from "./decide-request.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";
import { drawReceipt } from "./draw-receipt.ts";
import { CLAIMS, PAID_CLAIMS, type DemoClaim } from "./expense-claims.ts";
import { seedExpenseSettings } from "./expense-settings.ts";
import { seedFirstPaymentRun } from "./reimbursements.ts";

export async function seedExpenses(demo: Demo): Promise<void> {
  await seedExpenseSettings(demo);
  const paid: ExpenseInput[] = [];
  for (const claim of PAID_CLAIMS) {
    const lines = await seedLines(demo, claim);
    await seedReport(demo, claim, lines);
    paid.push(...lines);
  }
  await seedFirstPaymentRun(demo);
  for (const claim of CLAIMS) await seedReport(demo, claim, await seedLines(demo, claim));
  await seedWaitingIncrease(demo, paid);
}

async function seedWaitingIncrease(demo: Demo, paid: ExpenseInput[]): Promise<void> {
  const purchase = paid.find(({ journey }) => !journey);
  if (!purchase?.amount) return;
  const input = { ...purchase, amount: purchase.amount + 4_00 };
  await act(demo, personNamed(demo, FOUNDER.name), localTime(addDays(demo.period.end, -1), "11:40"), (context) =>
    amendExpense(context, { input, reason: "The card's fee was left out." }),
  );
}

async function seedLines(
  demo: Demo,
  { person, trip = "", projectCode = "", lines }: DemoClaim,
): Promise<ExpenseInput[]> {
  const db = demo.runtime.database.owner;
  const categories = await db.selectFrom("expenseCategories").select(["id", "name"]).execute();
  const booking =
    (await db
      .selectFrom("trips")
      .select(["id as tripId", "projectId"])
      .where("destination", "=", trip)
      .executeTakeFirst()) ??
    (await db.selectFrom("projects").select("id as projectId").where("code", "=", projectCode).executeTakeFirst());

  const saved: ExpenseInput[] = [];
  for (const { day, category, ...line } of lines) {
    const date = addDays(demo.period.end, day);
    const categoryId = categories.find(({ name }) => name === category)?.id;
    const input = expenseInput.parse({ id: randomUUID(), date, categoryId, currency: "EUR", ...booking, ...line });
    const at = addMinutes(localTime(date, "20:00"), saved.length);
    saved.push(await act(demo, personNamed(demo, person), at, (context) => saveWithReceipt(context, input)));
  }
  return saved;
}

async function saveWithReceipt(context: MemberContext, input: ExpenseInput): Promise<ExpenseInput> {
  const revision = randomUUID();
  await saveExpense(context, input, revision);
  if (!input.journey) {
    const file = await prepareFile(context.runtime, () => drawReceipt(input));
    const receipt = { id: randomUUID(), expenseId: input.id };
    await storeReceiptFile(context, { ...receipt, file }, (stored) => insertReceipt(context.db, receipt, stored));
  }
  return { ...input, editedFrom: revision };
}

async function seedReport(demo: Demo, { person, report, amendment }: DemoClaim, lines: ExpenseInput[]): Promise<void> {
  const [first, last] = [lines.at(0), lines.at(-1)];
  if (!report || !first || !last) return;
  const hr = personNamed(demo, FOUNDER.name);
  const daysLater = (days: number, time: string): Date => localTime(addDays(last.date, days), time);

  const id = await act(demo, personNamed(demo, person), daysLater(1, "09:20"), async (context) => {
    const ofTrip = await context.db.selectFrom("expenses").select("id").where("tripId", "=", first.tripId).execute();
    const expenseIds = (first.tripId ? ofTrip : lines).map((line) => line.id);
    const reportId = await saveReport(context, { title: report.title, expenseIds });
    return report.status === "draft" ? reportId : submitReport(context, reportId);
  });
  if (report.status === "draft" || report.status === "submitted") return;

  await decideRequest(demo, id, daysLater(1, "16:45"), report.rejection);
  if (amendment) {
    const input = { ...first, amount: amendment.amount };
    await act(demo, hr, daysLater(2, "10:05"), (context) => amendExpense(context, { input, reason: amendment.reason }));
  }
}
