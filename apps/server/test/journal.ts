import { EXPORT_RUN } from "@hr/testing/reimbursements";
import Papa from "papaparse";
import { downloadExport } from "./download-export.ts";

/** These columns of each row of a run's journal, joined by bars. */
export async function journalOf(server, hr, id: string, columns = ["Account name", "Debit", "Credit"]) {
  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_RUN, { id, file: "journalCsv" }));
  const { data } = Papa.parse(String(bytes).trim(), { header: true });
  return data.map((row) => columns.map((column) => row[column]).join("|"));
}
