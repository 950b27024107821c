import { PERSON_LABELS } from "@hr/rules/people/labels";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { jsonb } from "../../database/sql.ts";
import { recordAudits } from "../organisation/audit/audit.ts";
import { unlessTaken } from "./taken.ts";

interface NumberChange {
  id: string;
  name: string;
  before: string | null;
  after: string | null;
}

/** The caller checks permission. One statement sets them all, so two people can swap their numbers. */
export async function setPayrollNumbers(
  context: MemberContext,
  numbers: { memberId: string; payrollNumber: string | null }[],
): Promise<void> {
  const { db } = context;
  const wanted = new Map(numbers.map((number) => [number.memberId, number]));
  const members = await db
    .selectFrom("members")
    .select(["id", "legalName", "payrollNumber"])
    .orderBy("legalName")
    .execute();
  if (members.filter(({ id }) => wanted.has(id)).length < wanted.size) throw notAllowed();

  const everyone = members.map((member) => ({
    id: member.id,
    name: member.legalName,
    before: member.payrollNumber,
    after: (wanted.get(member.id) ?? member).payrollNumber,
  }));
  checkNoneIsShared(everyone);

  const changes = everyone.filter(({ before, after }) => before !== after);
  await unlessTaken(
    sql`
      update members set payroll_number = change.after
      from jsonb_to_recordset(${jsonb(changes)}) as change (id uuid, after text) where members.id = change.id
    `.execute(db),
  );
  await recordAudits(
    context,
    changes.map(({ id, name, before, after }) => ({
      topic: "people",
      memberId: id,
      summary: { en: `Changed the details of ${name}`, it: `Ha modificato i dati di ${name}` },
      changes: [{ label: PERSON_LABELS.payrollNumber, before, after }],
    })),
  );
}

function checkNoneIsShared(everyone: NumberChange[]): void {
  for (const [number, holders] of Map.groupBy(everyone, ({ after }) => after)) {
    if (number === null || holders.length === 1) continue;
    throw new Refusal("PAYROLL_NUMBER_SHARED", {
      values: { number, names: holders.map(({ name }) => name).join(", ") },
    });
  }
}
