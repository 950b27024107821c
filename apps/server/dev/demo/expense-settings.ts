import { saveCurrencyRate } from "../../src/features/expenses/rates/currency-rates.ts";
import { fetchRatesJob } from "../../src/features/expenses/rates/fetch-rates.ts";
import { saveMileageRate } from "../../src/features/expenses/rates/mileage-rates.ts";
import { savePolicy } from "../../src/features/expenses/save-policy.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

const POLICIES = [
  { receiptRequiredAbove: 25_00, monthlyCap: 2000_00 },
  { category: "Meals", itemLimit: 45_00, monthlyCap: 400_00 },
  { category: "Taxi", itemLimit: 60_00, dailyLimit: 100_00 },
  { category: "Lodging", itemLimit: 450_00, receiptRequiredAbove: 0 },
  { profile: "Team leads", category: "Meals", itemLimit: 120_00, monthlyCap: 800_00 },
];

export async function seedExpenseSettings(demo: Demo): Promise<void> {
  const { start } = demo.period;
  await fetchRatesJob.run(demo, null);
  await act(demo, personNamed(demo, FOUNDER.name), localTime(start, "07:10"), async (context) => {
    await saveMileageRate(context, { vehicle: "Car", perKm: "0.42", validFrom: start });
    await saveMileageRate(context, { vehicle: "Motorbike", perKm: "0.21", validFrom: start });
    await saveCurrencyRate(context, { currency: "USD", rate: "0.92", date: start });

    const categories = await context.db.selectFrom("expenseCategories").select(["id", "name"]).execute();
    const profiles = await context.db.selectFrom("profiles").select(["id", "name"]).execute();
    for (const {
      profile,
      category,
      itemLimit = null,
      dailyLimit = null,
      monthlyCap = null,
      receiptRequiredAbove = null,
    } of POLICIES) {
      await savePolicy(context, {
        profileId: profiles.find(({ name }) => name === profile)?.id ?? null,
        categoryId: categories.find(({ name }) => name === category)?.id ?? null,
        itemLimit,
        dailyLimit,
        monthlyCap,
        receiptRequiredAbove,
      });
    }
  });
}
