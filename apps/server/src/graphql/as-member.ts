import type { Client } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../context/context.ts";
import { countUse, inTurn } from "../context/fair-share.ts";
import { notAllowed } from "../context/permissions.ts";
import { readSessionToken } from "../context/session-token.ts";
import type { Db } from "../database/database.ts";
import { tokenOf, type ApiRequest } from "./request.ts";

interface RequestContext extends MemberContext {
  client: Client;
}

type Caller = Pick<RequestContext, "client" | "member" | "organisation">;

/**
 * Runs one root field in a transaction of its own, as the signed-in member. With one transaction
 * per request, GraphQL would swallow a refusal and half a write would commit.
 */
export async function asMember<Result>(
  request: ApiRequest,
  work: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  const { runtime } = request;
  const { sessionId, membership } = await readSessionToken(runtime, tokenOf(request));
  if (!membership) throw notAllowed();

  // Tabs share one cookie, so a tab may still show the member from before a switch in another.
  const shownMemberId = request.http.headers["x-member-id"];
  if (shownMemberId && shownMemberId !== membership.memberId) throw new Refusal("WRONG_MEMBER");

  await countUse("operations", membership.memberId);
  return inTurn(membership.memberId, () =>
    runtime.database.tenant.transaction().execute(async (db) => {
      const caller = await enterAsMember(db, sessionId, membership);
      return work({ db, now: runtime.clock(), runtime, ...caller });
    }),
  );
}

/** Applies a write from a device's queue at most once, and answers with its id every time. */
export function asQueuedWrite(
  request: ApiRequest,
  write: { id: string; memberId: string },
  work: (context: RequestContext) => Promise<unknown>,
): Promise<string> {
  return asMember(request, async (context) => {
    if (write.memberId !== context.member.id) throw new Refusal("WRONG_MEMBER");
    const isFirst = await context.db
      .insertInto("appliedWrites")
      .values({ id: write.id, memberId: write.memberId })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (isFirst) await work(context);
    return write.id;
  });
}

async function enterAsMember(
  db: Db,
  sessionId: string,
  { orgId, memberId }: { orgId: string; memberId: string },
): Promise<Caller> {
  const query = sql<{ caller: Caller }>`select enter_as_member(${orgId}, ${sessionId}, ${memberId}) as caller`;
  const [row] = (await query.execute(db)).rows;
  if (!row) throw new Refusal("SESSION_REVOKED");
  return row.caller;
}
