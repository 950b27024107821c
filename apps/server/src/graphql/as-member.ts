import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import { asKey } from "../context/api-key.ts";
import { findAttempt, onlyOnce } from "../context/attempts.ts";
import type { MemberContext, SessionCaller, Task, WritingTask } from "../context/context.ts";
import { hasAccess } from "../context/leavers.ts";
import { lockRevision } from "../context/lock-organisation.ts";
import { notAllowed } from "../context/permissions.ts";
import { countUse, withConnectionLimit } from "../context/rate-limits.ts";
import { checkSignInRequirements } from "../context/sign-in-requirements.ts";
import { tokenOf, writesFirst, type ApiRequest } from "./request.ts";

interface RequestContext extends MemberContext {
  caller: SessionCaller;
  /** False for nearly everyone, which spares their requests a query. */
  mayHaveLeft: boolean;
}

/**
 * Runs one root field in a transaction of its own, as the signed-in member or the maker of the API key.
 * With one transaction per request, GraphQL would swallow a refusal and half a write would commit.
 */
export function asMember<Result>(
  request: ApiRequest,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const { attemptId, revision } = request;

  async function workUnlessStale(context: MemberContext): Promise<Result> {
    if (revision !== undefined) await lockRevision(context.db, revision);
    return work(context);
  }

  return inTransaction(request, (context) =>
    attemptId ? onlyOnce(context, attemptId, () => workUnlessStale(context)) : workUnlessStale(context),
  );
}

function inTransaction<Result>(
  request: ApiRequest,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  if (request.key) return asKey(request.runtime, request.key, work);
  return asMemberOrLeaver(request, async (context) => {
    const { db, now, member, mayHaveLeft } = context;
    if (mayHaveLeft && !(await hasAccess(db, now, member.id))) throw new Refusal("SESSION_REVOKED");
    return work(context);
  });
}

/** Only for what a queued write needs. A device that was signed in on someone's last day may still deliver those. */
export async function asMemberOrLeaver<Result>(
  request: ApiRequest,
  work: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  const { runtime } = request;
  const { sessionId, membership } = await runtime.tokens.read(tokenOf(request));
  if (!membership) throw notAllowed();
  const { orgId, memberId } = membership;

  // Tabs share one cookie, so a tab may still show the member from before a switch in another.
  const shownMemberId = request.http.headers["x-member-id"];
  if (shownMemberId && shownMemberId !== memberId) throw new Refusal("WRONG_MEMBER");

  await countUse("operations", memberId);
  const transact = (): Promise<Result> =>
    runtime.database.tenant.transaction().execute(async (db) => {
      const { rows } = await sql<{ entry: Omit<RequestContext, "db" | "now" | "runtime"> }>`
        select entry, set_config('app.language', entry -> 'member' ->> 'language', true)
        from enter_as_member(${orgId}, ${sessionId}, ${memberId}) as entry
      `.execute(db);
      if (!rows[0]) throw new Refusal("SESSION_REVOKED");
      const context = { db, now: runtime.clock(), runtime, ...rows[0].entry };
      await checkSignInRequirements(context);
      return work(context);
    });
  return withConnectionLimit(memberId, () => writesFirst(request, transact));
}

/** Applies a write from a device's queue at most once, and answers with its id every time. */
export function asQueuedWrite(
  request: ApiRequest,
  write: { id: string; memberId: string },
  work: (context: RequestContext) => Promise<unknown>,
): Promise<string> {
  return asMemberOrLeaver(request, async (context) => {
    if (write.memberId !== context.member.id) throw new Refusal("WRONG_MEMBER");

    // A repeat that arrives at the same moment waits here until the first has committed or failed.
    const isNew = await context.db
      .insertInto("appliedWrites")
      .values(write)
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (isNew) await work(context);
    return write.id;
  });
}

/** For a query with slow work, which opens its transactions itself. */
export function taskOf(request: ApiRequest): Task {
  return { runtime: request.runtime, inTransaction: (work) => inTransaction(request, work) };
}

/** The same for a mutation. A repeat is answered before the slow work, whose input may be gone by then. */
export async function asWritingTask<Result>(
  request: ApiRequest,
  work: (task: WritingTask) => Promise<Result>,
): Promise<Result> {
  const { attemptId } = request;
  const earlier = attemptId && (await inTransaction(request, (context) => findAttempt<Result>(context, attemptId)));
  return earlier ? earlier.answer : work({ ...taskOf(request), commit: (write) => asMember(request, write) });
}
