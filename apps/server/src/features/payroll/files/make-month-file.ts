import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { PayrollFile } from "@hr/rules/payroll/payroll-file";
import type { Task } from "../../../context/context.ts";
import type { ExportedFile } from "../../../exports/define-export.ts";
import { asHeavyWork } from "../../../heavy-work.ts";
import type { Runtime } from "../../../services.ts";
import type { MadeFile } from "../month/downloads.ts";
import { loadMonthSource } from "../month/source.ts";
import { renderMonthFile } from "./month-file.ts";
import { inSurnameOrder } from "./surname-order.ts";

export async function makeMonthFile(
  task: Task,
  selection: MonthSelection,
  file: PayrollFile,
): Promise<MadeFile & ExportedFile> {
  const { siteId } = selection;
  const withDays = file.format === "centroPaghe" || file.format === "sheets";
  const isForReading = file.format === "workbook" || file.format === "sheets";
  const loaded = await loadMonthSource(task, selection, { withDays });
  const source = isForReading ? await task.inTransaction(({ db }) => inSurnameOrder(db, loaded)) : loaded;
  const language = await task.inTransaction(async ({ member }) => member.language);

  const render = (runtime: Runtime): Promise<ExportedFile> =>
    renderMonthFile(runtime, { source, siteId, file, language });
  const rendered = await (file.format === "sheets" ? asHeavyWork(task.runtime, render) : render(task.runtime));
  return { ...rendered, file, header: source.header, siteId };
}
