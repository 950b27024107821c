import type { MinorUnits } from "../money/currency.ts";

/** Amounts are in the accounting currency. Null sets no limit. */
export interface Policy {
  /** Null is everyone. */
  profileId: string | null;
  /** Null is every category. */
  categoryId: string | null;
  itemLimit: MinorUnits | null;
  dailyLimit: MinorUnits | null;
  monthlyCap: MinorUnits | null;
  receiptRequiredAbove: MinorUnits | null;
}

type Limit = "itemLimit" | "dailyLimit" | "monthlyCap" | "receiptRequiredAbove";

function limitAmong(policies: readonly Policy[], categoryId: string | null, limit: Limit): MinorUnits | null {
  const setting = policies.filter((policy) => policy.categoryId === categoryId && policy[limit] !== null);
  const closest = setting.find(({ profileId }) => profileId !== null) ?? setting[0];
  return closest?.[limit] ?? null;
}

/**
 * Takes the policies of one person. Their profile's limit wins over everyone's, and a category's over
 * a general one, except that both daily limits and both monthly caps apply.
 */
export function limitsFor(
  policies: readonly Policy[],
  categoryId: string,
): Record<Limit | "categoryCap" | "categoryItemLimit" | "categoryDailyLimit", MinorUnits | null> {
  const closest = (limit: Limit): MinorUnits | null =>
    limitAmong(policies, categoryId, limit) ?? limitAmong(policies, null, limit);
  return {
    itemLimit: closest("itemLimit"),
    categoryItemLimit: limitAmong(policies, categoryId, "itemLimit"),
    receiptRequiredAbove: closest("receiptRequiredAbove"),
    categoryDailyLimit: limitAmong(policies, categoryId, "dailyLimit"),
    dailyLimit: limitAmong(policies, null, "dailyLimit"),
    categoryCap: limitAmong(policies, categoryId, "monthlyCap"),
    monthlyCap: limitAmong(policies, null, "monthlyCap"),
  };
}
