import type { Client } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../context/context.ts";
import { countUse, inTurn } from "../context/fair-share.ts";
import { noteLockedOnEntry } from "../context/lock-member.ts";
import { notAllowed } from "../context/permissions.ts";
import { tokenOf, type ApiRequest } from "./request.ts";

interface RequestContext extends MemberContext {
  client: Client;
}

interface Entry {
  caller: Pick<RequestContext, "client" | "member" | "organisation">;
  isNewWrite: boolean;
}

/**
 * Runs one root field in a transaction of its own, as the signed-in member. With one transaction
 * per request, GraphQL would swallow a refusal and half a write would commit.
 */
export function asMember<Result>(
  request: ApiRequest,
  work: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  return inTransaction(request, null, (context) => work(context));
}

/** Applies a write from a device's queue at most once, and answers with its id every time. */
export function asQueuedWrite(
  request: ApiRequest,
  write: { id: string; memberId: string },
  work: (context: RequestContext) => Promise<unknown>,
): Promise<string> {
  return inTransaction(request, write.id, async (context, isNewWrite) => {
    if (write.memberId !== context.member.id) throw new Refusal("WRONG_MEMBER");
    if (isNewWrite) await work(context);
    return write.id;
  });
}

async function inTransaction<Result>(
  request: ApiRequest,
  writeId: string | null,
  work: (context: RequestContext, isNewWrite: boolean) => Promise<Result>,
): Promise<Result> {
  const { runtime } = request;
  const { sessionId, membership } = runtime.tokens.read(tokenOf(request));
  if (!membership) throw notAllowed();
  const { orgId, memberId } = membership;

  // Tabs share one cookie, so a tab may still show the member from before a switch in another.
  const shownMemberId = request.http.headers["x-member-id"];
  if (shownMemberId && shownMemberId !== memberId) throw new Refusal("WRONG_MEMBER");

  await countUse("operations", memberId);
  return inTurn(memberId, () =>
    runtime.database.tenant.transaction().execute(async (db) => {
      const { rows } = await sql<Entry>`
        select caller, claim_write(${memberId}, ${writeId}) is true as is_new_write
        from enter_as_member(${orgId}, ${sessionId}, ${memberId}) as caller
      `.execute(db);
      const [entry] = rows;
      if (!entry) throw new Refusal("SESSION_REVOKED");
      if (writeId !== null) noteLockedOnEntry(db, memberId);
      return work({ db, now: runtime.clock(), runtime, ...entry.caller }, entry.isNewWrite);
    }),
  );
}
