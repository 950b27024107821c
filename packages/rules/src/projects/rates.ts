import { z } from "zod";
import { dateField, idField } from "../input/fields.ts";
import { toMajorUnits, type MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";

/** Far above any hourly rate, even in dong, and low enough that a company's totals stay exact. */
const MAX_PER_HOUR: MinorUnits = 1_000_000_000;

const datedRate = z.object({ id: idField.nullish(), perHour: z.int().min(0), validFrom: dateField });
const optionalId = idField.nullable().default(null);

export const billingRateInput = datedRate.extend({
  customerId: optionalId,
  projectId: optionalId,
  memberId: optionalId,
});
export type BillingRateInput = z.output<typeof billingRateInput>;

export const costRateInput = datedRate.extend({ memberId: idField });
export type CostRateInput = z.output<typeof costRateInput>;

export function checkHourlyRate(perHour: MinorUnits, currency: string): void {
  if (perHour > MAX_PER_HOUR) {
    throw new Refusal("NUMBER_TOO_BIG", { field: "perHour", values: { limit: toMajorUnits(MAX_PER_HOUR, currency) } });
  }
}

/** A billing rate is for a customer, for a project, or for a person on a project. */
export function checkBillingRate(
  { customerId, projectId, memberId, perHour }: BillingRateInput,
  currency: string,
): void {
  if (!projectId && (memberId || !customerId)) throw new Refusal("REQUIRED", { field: "projectId" });
  if (projectId && customerId) throw new Refusal("INVALID_VALUE", { field: "customerId" });
  checkHourlyRate(perHour, currency);
}
