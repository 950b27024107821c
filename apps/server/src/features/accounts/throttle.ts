import { hash } from "node:crypto";
import { Refusal } from "@hr/rules/refusals/refusal";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Services } from "../../services.ts";

const WINDOW_SECONDS = 15 * 60;

/** Tries allowed in 15 minutes. A whole office may share one network address. */
const LIMITS = { codesPerEmail: 5, passwordsPerEmail: 10, signInsPerAddress: 5000 };

type Limit = keyof typeof LIMITS;

function limiter({ database }: Services, limit: Limit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.ownerPool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points: LIMITS[limit],
    duration: WINDOW_SECONDS,
  });
}

/** Counts a try. It runs outside any transaction, which a refusal would roll back along with the count. */
export async function countTry(services: Services, limit: Limit, who: string): Promise<void> {
  try {
    await limiter(services, limit).consume(hash("sha256", who));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new Refusal("TOO_MANY_TRIES", { values: { minutes: Math.ceil(error.msBeforeNext / 60_000) } });
  }
}

export async function forgetTries(services: Services, limit: Limit, who: string): Promise<void> {
  await limiter(services, limit).delete(hash("sha256", who));
}
