import type { Client } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { enterOrganisation, type Member, type MemberContext, type Organisation } from "../context/context.ts";
import { countUse, inTurn } from "../context/fair-share.ts";
import { notAllowed } from "../context/permissions.ts";
import { readSessionToken } from "../context/session-token.ts";
import type { Db } from "../database/database.ts";
import { tokenOf, type ApiRequest } from "./request.ts";

interface RequestContext extends MemberContext {
  client: Client;
}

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
      await enterOrganisation(db, membership.orgId);
      const caller = await loadCaller(db, sessionId, membership.memberId);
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

async function loadCaller(
  db: Db,
  sessionId: string,
  memberId: string,
): Promise<{ member: Member; organisation: Organisation; client: Client }> {
  const { client, orgId, orgName, country, timeZone, currency, clocksPerDay, ...member } = await db
    .selectFrom("sessions")
    .innerJoin("members", "members.id", "sessions.memberId")
    .innerJoin("organisations", "organisations.id", "members.orgId")
    .select(["client", "members.id", "members.name", "role", "language", "managerId"])
    .select(["members.orgId", "organisations.name as orgName", "country", "timeZone", "currency", "clocksPerDay"])
    .where("sessions.id", "=", sessionId)
    .where("members.id", "=", memberId)
    .where("members.active", "=", true)
    .executeTakeFirstOrThrow(() => new Refusal("SESSION_REVOKED"));
  return { client, member, organisation: { id: orgId, name: orgName, country, timeZone, currency, clocksPerDay } };
}
