import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { FilePunch, FilePunchOutcome } from "@hr/rules/terminals/file-punch";
import type { CodeKind } from "@hr/rules/terminals/punch-layout";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import type { MemberPeriod } from "../../attendance/imported-punches.ts";

interface ListedPunch extends FilePunch {
  code: string;
}

export interface FilePunchRow extends ListedPunch {
  id: string;
  importId: string;
  importedAt: Date;
  codeKind: CodeKind;
  /** Null while nobody is known to have its code. */
  memberId: string | null;
  workDate: CalendarDate;
  outcome: FilePunchOutcome;
}

const LISTED_TIME = sql`to_timestamp(listed."shownAt" / 1000) at time zone 'UTC'`;

/** Those that no earlier file has brought. */
export async function filterNewPunches<Punch extends ListedPunch>(
  db: Db,
  codeKind: CodeKind,
  punches: Punch[],
): Promise<Punch[]> {
  const numbered = punches.map((punch, index) => ({ ...punch, index }));
  // Each is looked up. With a plain join, the planner may read the whole table for each batch.
  const { rows } = await sql<{ index: number }>`
    select listed.index from jsonb_to_recordset(${jsonb(numbered)})
      as listed (index integer, code text, "shownAt" bigint, "shownOffset" smallint, pressed punch_kind)
    left join lateral (
      select id from file_punches
      where code = listed.code and shown_at = ${LISTED_TIME}
        and code_kind = ${codeKind} and pressed is not distinct from listed.pressed
        and shown_offset is not distinct from listed."shownOffset"
      limit 1
    ) as stored on true
    where stored.id is null
  `.execute(db);
  return rows.flatMap(({ index }) => punches[index] ?? []);
}

export async function loadFilePunchesIn(db: Db, periods: MemberPeriod[]): Promise<FilePunchRow[]> {
  const { rows } = await sql<FilePunchRow>`
    select punch.id, import_id, code_kind, code, pressed, member_id, work_date, outcome, shown_offset,
      date_part('epoch', shown_at) * 1000 as shown_at, coalesce(imported_at, started_at) as imported_at
    from jsonb_to_recordset(${jsonb(periods)}) as period ("memberId" uuid, start date, "end" date), lateral (
      select * from file_punches where member_id = period."memberId" and work_date between period.start and period."end"
      order by shown_at, id
    ) as punch
    join punch_imports on punch_imports.id = punch.import_id
  `.execute(db);
  return rows;
}

/** Adds the new ones, and gives those that are stored their new outcome. */
export async function saveFilePunches({ db, now }: OrganisationContext, punches: FilePunchRow[]): Promise<void> {
  if (punches.length === 0) return;
  await sql`
    insert into file_punches (
      id, import_id, code_kind, code, pressed, member_id, work_date, outcome, outcome_at, shown_at,
      shown_offset, imported_at
    )
    select id, "importId", "codeKind", code, pressed, "memberId", "workDate", outcome, ${now}, ${LISTED_TIME},
      "shownOffset", "importedAt"
    from jsonb_to_recordset(${jsonb(punches)}) as listed (
      id uuid, "importId" uuid, "codeKind" file_code_kind, code text, pressed punch_kind, "memberId" uuid,
      "workDate" date, outcome file_punch_outcome, "shownAt" bigint, "shownOffset" smallint, "importedAt" timestamptz
    )
    on conflict on constraint file_punches_once do update
      set id = excluded.id, member_id = excluded.member_id, work_date = excluded.work_date,
        outcome = excluded.outcome, outcome_at = excluded.outcome_at
      where excluded.member_id is not null
  `.execute(db);
}
