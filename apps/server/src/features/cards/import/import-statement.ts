import type { WritingTask } from "../../../context/context.ts";
import { readUpload, removeUpload, uploaderWith } from "../../../files/uploads.ts";
import { asHeavyWork } from "../../../heavy-work.ts";
import { HEAVY_FROM_BYTES, importTable, type ImportReport, type ImportRequest } from "../../../imports/run-import.ts";
import { checkUnpackedSize } from "../../../imports/unpacked-size.ts";
import type { Runtime } from "../../../services.ts";
import { statementImport, type StatementAnswers } from "./plan-statement.ts";
import { readStatementFile } from "./read-statement.ts";

type Request = ImportRequest & StatementAnswers & { withSavedMapping: boolean };

/** As `runImport`, but the file's format and its saved mapping decide how it is read. */
export async function importCardStatement(task: WritingTask, request: Request): Promise<ImportReport> {
  const uploader = await uploaderWith(task, "payments.manage");
  const read = (): Promise<Buffer> => readUpload(uploader, request.uploadId);

  async function run(runtime: Runtime): Promise<ImportReport> {
    const file = await readStatementFile({ ...task, runtime }, await read(), request);
    const transact = request.apply ? task.commit : task.inTransaction;
    return transact((context) =>
      importTable(context, statementImport(file, request), file.interpretation, { ...request, ...file.mapping }),
    );
  }

  const isHeavy = checkUnpackedSize(await read()) >= HEAVY_FROM_BYTES;
  const report = await (isHeavy ? asHeavyWork(task.runtime, run) : run(task.runtime));
  // The file may hold whole card numbers.
  if (report.status === "applied") await removeUpload(uploader, request.uploadId);
  return report;
}
