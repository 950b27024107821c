import { addDays, yearOf } from "@hr/rules/calendar/dates";
import { billStatement } from "../../src/features/recharge/bill-statement.ts";
import { listUnbilledCustomers, loadDraftStatement } from "../../src/features/recharge/draft-statement.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

/** Bills the oldest expenses, and leaves the later ones to bill. */
export async function seedRecharge(demo: Demo): Promise<void> {
  const end = addDays(demo.period.end, -25);
  await act(demo, personNamed(demo, FOUNDER.name), localTime(addDays(end, 10), "10:30"), async (context) => {
    const customers = await listUnbilledCustomers(context, { page: { offset: 0, limit: 50 } });
    for (const [index, { customerId }] of customers.items.entries()) {
      const scope = { customerId, start: addDays(end, -13), end };
      const { total } = await loadDraftStatement(context, scope);
      if (total > 0) await billStatement(context, scope, { total, invoiceReference: `${214 + index}/${yearOf(end)}` });
    }
  });
}
