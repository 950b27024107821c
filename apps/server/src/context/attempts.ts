import { deserialize, serialize } from "node:v8";
import type { MemberContext } from "./context.ts";

/** Does an attempt's work at most once. Its answer commits with the work, so a refusal leaves the attempt unused. */
export async function onlyOnce<Answer>(
  context: MemberContext,
  attemptId: string,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const { db, member, now } = context;

  // A repeat that arrives at the same moment waits here until the first has committed or failed.
  const isNew = await db
    .insertInto("attempts")
    .values({ memberId: member.id, id: attemptId, madeAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  const earlier = isNew ? null : await findAttempt<Answer>(context, attemptId);
  if (earlier) return earlier.answer;

  const answer = await work();
  await db
    .updateTable("attempts")
    .set({ answer: serialize(answer) })
    .where("memberId", "=", member.id)
    .where("id", "=", attemptId)
    .execute();
  return answer;
}

export async function findAttempt<Answer>(
  { db, member }: MemberContext,
  attemptId: string,
): Promise<{ answer: Answer } | null> {
  const attempt = await db
    .selectFrom("attempts")
    .select("answer")
    .where("memberId", "=", member.id)
    .where("id", "=", attemptId)
    .executeTakeFirst();
  return attempt?.answer ? { answer: deserialize(attempt.answer) } : null;
}
