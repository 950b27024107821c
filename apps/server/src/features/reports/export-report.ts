import { DEFAULT_LOCALES } from "@hr/rules/language";
import { reportQuery, type ReportQuery } from "@hr/rules/reports/query";
import { DIMENSIONS } from "@hr/rules/reports/report-types";
import { REPORT_WORDS } from "@hr/rules/reports/words";
import { z } from "zod";
import type { MemberContext } from "../../context/context.ts";
import { defineExport } from "../../exports/define-export.ts";
import { fileNameOf } from "../../exports/file-name.ts";
import { loadNames } from "./choices.ts";
import { checkMayReport } from "./filters.ts";
import { selectNewestFirst, withRecords, type Records } from "./records.ts";
import { MAX_RECORDS_IN_WORKBOOK, renderReportFile, type ReportFile } from "./report-file.ts";
import { addUp } from "./run-report.ts";

export const FILE_FORMATS = ["csv", "xlsx"] as const;

const exportRequest = z.object({ query: reportQuery, format: z.enum(FILE_FORMATS) });
type ExportRequest = z.output<typeof exportRequest>;

export const reportExport = defineExport({
  name: "exportReport",
  request: exportRequest,
  async produce(task, request) {
    const { runtime, reportProgress } = task;
    const file = await withRecords(task, request.query, (context, records) => loadFile(context, request, records));
    await reportProgress(0.5);
    const { type, start, end } = request.query;
    const fileName = fileNameOf([REPORT_WORDS[type][file.wording.language], start, end], request.format);
    return { fileName, bytes: await renderReportFile(runtime, file) };
  },
});

export async function exportReport(context: MemberContext, request: ExportRequest): Promise<string> {
  await checkMayReport(context, request.query);
  return reportExport.start(context, request);
}

async function loadFile(
  context: MemberContext,
  { query, format }: ExportRequest,
  records: Records,
): Promise<ReportFile> {
  const { db, member, organisation } = context;

  const listed = selectNewestFirst(db, query.type, records).limit(MAX_RECORDS_IN_WORKBOOK + 1);
  return {
    format,
    query,
    wording: { language: member.language, tag: DEFAULT_LOCALES[member.language] },
    currency: organisation.currency,
    filters: await loadFilterNames(context, query),
    report: await addUp(context, query, records),
    records: format === "xlsx" ? await listed.execute() : [],
  };
}

async function loadFilterNames(context: MemberContext, { type, filters }: ReportQuery): Promise<ReportFile["filters"]> {
  const named: ReportFile["filters"] = [];
  for (const dimension of DIMENSIONS) {
    const keys = filters.filter((filter) => filter.dimension === dimension).map(({ id }) => id);
    if (keys.length === 0) continue;
    const names = await loadNames(context, { type, dimension }, keys);
    named.push(...keys.map((key) => ({ dimension, key, name: names.get(key) ?? null })));
  }
  return named;
}
