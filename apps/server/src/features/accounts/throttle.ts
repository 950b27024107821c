import { hash } from "node:crypto";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { refuseOverRate } from "../../context/rate-limits.ts";
import type { Runtime } from "../../services.ts";

const WINDOW_SECONDS = 15 * 60;

/** Tries allowed in 15 minutes. A whole office may share one network address. */
const LIMITS = {
  codesPerEmail: 5,
  passwordsPerEmail: 10,
  appCodesPerFactor: 5,
  recoveryCodesPerFactor: 10,
  signInsPerAddress: 5000,
};

type Limit = keyof typeof LIMITS;

function limiter({ database }: Runtime, limit: Limit): RateLimiterPostgres {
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
export async function countTry(runtime: Runtime, limit: Limit, who: string): Promise<void> {
  await limiter(runtime, limit).consume(hash("sha256", who)).catch(refuseOverRate);
}

export async function forgetTries(runtime: Runtime, limit: Limit, who: string): Promise<void> {
  await limiter(runtime, limit).delete(hash("sha256", who));
}
