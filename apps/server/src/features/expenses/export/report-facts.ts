import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Language } from "@hr/rules/language";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { Flags } from "@hr/rules/organisation/areas";
import type { MemberContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import type { Issuer } from "../../../exports/pdf-parts.ts";
import { loadFlags } from "../../accounts/flags.ts";
import { loadHistory } from "../../approvals/history.ts";
import { loadIssuer } from "../../organisation/logo/queries.ts";
import { loadReport, type ExpenseReport } from "../expense-reports/report-queries.ts";

export interface ApprovalEvent {
  kind: "submitted" | "approved" | "rejected" | "withdrawn";
  date: CalendarDate;
  name: string;
  onBehalfOf: string | null;
  comment: string;
}

/** All that the Excel file and the PDF say. */
export interface ReportFacts {
  language: Language;
  issuer: Issuer;
  flags: Flags;
  currency: string;
  exportedOn: CalendarDate;
  report: ExpenseReport;
  projectCodes: Map<string, string>;
  approvals: ApprovalEvent[];
  /** Those paid for the trips that the report's lines belong to. */
  advances: { destination: string; advance: MinorUnits }[];
}

export async function loadReportFacts(context: MemberContext, id: string): Promise<ReportFacts> {
  const { db, member, now, organisation } = context;
  const report = await loadReport(context, id);
  const projects = await db
    .selectFrom("projects")
    .select(["id", "code"])
    .where("id", "=", anyOf(report.lines.flatMap(({ project }) => project?.id ?? [])))
    .execute();
  const advances = await db
    .selectFrom("trips")
    .select(["destination", "advance"])
    .where("id", "=", anyOf(report.lines.flatMap(({ trip }) => trip?.id ?? [])))
    .where("advancePaidAt", "is not", null)
    .orderBy("startDate")
    .execute();
  return {
    language: member.language,
    issuer: await loadIssuer(context),
    flags: await loadFlags(db),
    currency: organisation.currency,
    exportedOn: dateInZone(now, organisation.timeZone),
    report,
    projectCodes: new Map(projects.map((project) => [project.id, project.code])),
    approvals: await loadApprovals(context, report),
    advances,
  };
}

/** Every submission and what came of it, the earliest first. */
async function loadApprovals(context: MemberContext, report: ExpenseReport): Promise<ApprovalEvent[]> {
  const { rounds } = await loadHistory(context, report.id);
  const dateOf = (instant: Date): CalendarDate => dateInZone(instant, context.organisation.timeZone);
  const byOwner = { name: report.memberName, onBehalfOf: null, comment: "" };

  const events: ApprovalEvent[] = [];
  for (const round of rounds.toReversed()) {
    const name = round.raisedByName ?? report.memberName;
    events.push({ kind: "submitted", date: dateOf(round.submittedAt), ...byOwner, name });
    for (const { status, decidedAt, decidedByName, onBehalfOfName, comment } of round.steps) {
      if (!decidedAt || !decidedByName) continue;
      const kind = status === "approved" ? "approved" : "rejected";
      events.push({ kind, date: dateOf(decidedAt), name: decidedByName, onBehalfOf: onBehalfOfName, comment });
    }
    if (round.status === "withdrawn" && round.endedAt)
      events.push({ kind: "withdrawn", date: dateOf(round.endedAt), ...byOwner });
  }
  return events;
}
