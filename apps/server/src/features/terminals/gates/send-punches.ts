import { randomUUID } from "node:crypto";
import { addMinutes, dateAtOffset } from "@hr/rules/calendar/instants";
import { dateInZone, offsetInZone } from "@hr/rules/calendar/zones";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { FilePunchOutcome } from "@hr/rules/terminals/file-punch";
import {
  MAX_SENT_PUNCHES,
  readSentPunch,
  resultOfOutcome,
  type SentPunch,
  type SentPunchResult,
} from "@hr/rules/terminals/sent-punch";
import { sql } from "kysely";
import type { KeyCaller, MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { holdOrganisation } from "../../../context/lock-organisation.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { filterNewPunches, type FilePunchRow } from "../files/file-punches.ts";
import { storePunches } from "../files/store-punches.ts";
import { openDailyImport } from "./daily-import.ts";
import { loadHolderFinder } from "./find-holders.ts";

type HeldPunch = SentPunch & { id: string; memberId: string | null };
type NewRow = Omit<FilePunchRow, "importId" | "importedAt">;

/**
 * Takes a program's punches as it would a file's: a punch that is known changes nothing, and one in doubt waits for HR.
 * Gives a result for each, in their order.
 */
export async function sendPunches(context: MemberContext, inputs: unknown[]): Promise<SentPunchResult[]> {
  const { db, caller, member } = context;
  if (caller.kind !== "key") throw notAllowed();
  requirePermission(member, "attendance.import");
  if (inputs.length > MAX_SENT_PUNCHES) {
    throw new Refusal("TOO_MANY_ITEMS", { field: "punches", values: { limit: MAX_SENT_PUNCHES } });
  }

  const findHolder = await loadHolderFinder(db);
  function read(input: unknown): HeldPunch {
    const punch = readSentPunch(input);
    const memberId = findHolder(punch);
    // A badge or a number may be given to someone later, but an id will never become known.
    if (memberId === null && punch.namedBy === "memberId")
      throw new Refusal("UNKNOWN_MEMBER_ID", { field: "memberId" });
    return { ...punch, id: randomUUID(), memberId };
  }

  const punches = inputs.map((input) => orRefusal(() => read(input)));
  const readable = punches.flatMap((punch) => (punch instanceof Refusal ? [] : punch));
  const outcomes = await storeNewPunches(context, caller, readable);

  return punches.map((punch) => {
    if (punch instanceof Refusal) return { status: "refused", reason: punch.code, field: punch.field ?? null };
    const outcome = outcomes.get(punch.id);
    return outcome ? resultOfOutcome(outcome) : { status: "repeated", reason: null, field: null };
  });
}

/** Gives the outcomes of those that are new, by id. */
async function storeNewPunches(
  context: MemberContext,
  key: KeyCaller,
  punches: HeldPunch[],
): Promise<Map<string, FilePunchOutcome>> {
  const { db, now, organisation } = context;
  const memberIds = [...new Set(punches.flatMap(({ memberId }) => memberId ?? []))];
  await lockMembers(db, memberIds, holdOrganisation);

  const zones = await loadTimeZones(context, memberIds);
  const listed = punches.map((punch) => rowOf(punch, zones.get(punch.memberId) ?? organisation.timeZone));
  const added = await withoutRepeats(db, listed);
  if (added.length === 0) return new Map();

  const importId = await openDailyImport(context, key);
  const rows = added.map((row) => ({ ...row, importId, importedAt: now }));
  const stored = await storePunches(context, importId, rows);
  return new Map(stored.map(({ id, outcome }) => [id, outcome]));
}

/** By member id, the zone of the site where they work today. */
async function loadTimeZones(
  { db, now, organisation }: MemberContext,
  memberIds: string[],
): Promise<Map<string | null, string>> {
  const terms = await db
    .selectFrom("termsInForce")
    .innerJoin("sites", "sites.id", "termsInForce.siteId")
    .select(["memberId", "timeZone"])
    .where("memberId", "=", anyOf(memberIds))
    .where(sql<boolean>`days @> ${dateInZone(now, organisation.timeZone)}::date`)
    .execute();
  return new Map(terms.map(({ memberId, timeZone }) => [memberId, timeZone]));
}

/** The zone decides only how HR reads a waiting punch. With its offset, the instant is kept exactly. */
function rowOf({ id, memberId, namedBy, code, at, pressed }: HeldPunch, timeZone: string): NewRow {
  const shownOffset = Math.round(offsetInZone(at, timeZone));
  return {
    id,
    memberId,
    codeKind: namedBy === "badgeNumber" ? "badge" : "person",
    code,
    pressed,
    shownAt: addMinutes(at, shownOffset).getTime(),
    shownOffset,
    workDate: dateAtOffset(at, shownOffset),
    outcome: "unknownCode",
  };
}

/** Leaves out what is stored already, and what the list itself has earlier. */
async function withoutRepeats(db: Db, rows: NewRow[]): Promise<NewRow[]> {
  const alike = Map.groupBy(rows, (row) => [row.codeKind, row.shownAt, row.shownOffset, row.pressed, row.code].join());
  const distinct = [...alike.values()].flatMap((same) => same.slice(0, 1));

  const added: NewRow[] = [];
  for (const [codeKind, ofKind] of Map.groupBy(distinct, (row) => row.codeKind)) {
    added.push(...(await filterNewPunches(db, codeKind, ofKind)));
  }
  return added;
}
