// Each server counts for itself, in memory, so that a request costs no extra trip to the database.
import { Refusal } from "@hr/rules/refusals/refusal";
import pLimit, { type LimitFunction } from "p-limit";
import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";

const TRANSACTIONS_AT_ONCE = 4;

const RATES = {
  operations: new RateLimiterMemory({ points: 6000, duration: 60 }),
  receiptPages: new RateLimiterMemory({ points: 1000, duration: 15 * 60 }),
  uploads: new RateLimiterMemory({ points: 300, duration: 15 * 60 }),
  exports: new RateLimiterMemory({ points: 100, duration: 15 * 60 }),
};

const turns = new Map<string, { limit: LimitFunction; callers: number }>();

/** For `.catch` after a limiter's `consume`. */
export function refuseOverRate(error: unknown): never {
  if (!(error instanceof RateLimiterRes)) throw error;
  throw new Refusal("TOO_MANY_TRIES", { values: { minutes: Math.ceil(error.msBeforeNext / 60_000) } });
}

export async function countUse(rate: keyof typeof RATES, callerId: string): Promise<void> {
  await RATES[rate].consume(callerId).catch(refuseOverRate);
}

/** However much one member asks for at once, most database connections stay free for others. */
export async function withConnectionLimit<Result>(memberId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = turns.get(memberId) ?? { limit: pLimit(TRANSACTIONS_AT_ONCE), callers: 0 };
  turns.set(memberId, turn);
  turn.callers++;
  try {
    return await turn.limit(work);
  } finally {
    turn.callers--;
    if (turn.callers === 0) turns.delete(memberId);
  }
}
