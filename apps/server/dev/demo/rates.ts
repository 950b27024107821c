import { rolesWith } from "@hr/rules/accounts/access";
import { monthOf, periodOfMonth } from "@hr/rules/calendar/dates";
import { isEmployedAs } from "@hr/rules/people/role-choice";
import type { MemberContext } from "../../src/context/context.ts";
import { saveBillingRate } from "../../src/features/projects/rates/billing-rates.ts";
import { saveCostRate } from "../../src/features/projects/rates/cost-rates.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, roll, type Demo } from "./demo.ts";

export async function seedRates(demo: Demo): Promise<void> {
  await act(demo, personNamed(demo, FOUNDER.name), localTime(demo.period.start, "08:00"), async (context) => {
    await seedBillingRates(context, demo);
    for (const { id, name, role } of demo.people.filter(isEmployedAs)) {
      const perHour = (rolesWith("team.lead").includes(role) ? 58_00 : 36_00) + 1_50 * roll(8, name);
      await saveCostRate(context, { memberId: id, perHour, validFrom: demo.period.start });
    }
  });
}

/** There is a rate of each kind, and one that rises this month. */
async function seedBillingRates(context: MemberContext, demo: Demo): Promise<void> {
  const project = (code: string) =>
    context.db.selectFrom("projects").select(["id", "customerId"]).where("code", "=", code).executeTakeFirstOrThrow();
  const automation = await project("ALP-01");
  const maintenance = await project("ALP-02");
  const ticketing = await project("TEV-01");
  const testBenches = await project("MOL-01");
  const thisMonth = periodOfMonth(monthOf(demo.period.end)).start;

  const rates = [
    { customerId: automation.customerId, perHour: 85_00 },
    { projectId: automation.id, memberId: personNamed(demo, "Marco Bianchi").id, perHour: 120_00 },
    { projectId: maintenance.id, perHour: 72_50 },
    { projectId: ticketing.id, perHour: 95_00 },
    { projectId: ticketing.id, perHour: 100_00, validFrom: thisMonth },
    { customerId: testBenches.customerId, perHour: 78_00 },
  ];
  const usual = { customerId: null, projectId: null, memberId: null, validFrom: demo.period.start };
  for (const rate of rates) await saveBillingRate(context, { ...usual, ...rate });
}
