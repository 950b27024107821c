import { aReportOfThree, EXPORT_REPORT } from "@hr/testing/expense-export";
import { readPdf } from "@hr/testing/pdf-files";
import { expect } from "vitest";
import { awaitExport } from "./rig/exports.ts";
import { test } from "./rig/fixtures.ts";

const WAITING_FOR_THE_EXPORT = `
  select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock' and query like 'update "exports"%'`;

/** Holding the export's row stops the worker where it has loaded the facts and reports its progress. */
async function killWorkerDuring(exportId: string, { database, installation }) {
  const holder = await database.connect();
  try {
    await holder.query("begin");
    await holder.query("select from exports where id = $1 for update", [exportId]);
    const worker = await installation.startServer("worker");
    await expect.poll(() => database.rows(WAITING_FOR_THE_EXPORT)).toHaveLength(1);
    await worker.kill();
  } finally {
    await holder.query("rollback");
    holder.release();
  }
}

test("an export whose worker is killed is finished by another", async ({ database, installation, company }) => {
  const { employee } = company;
  await installation.startServer("web");
  const exportId = await employee.send(EXPORT_REPORT, { id: await aReportOfThree(company), format: "pdf" });

  await killWorkerDuring(exportId, { database, installation });
  await installation.startServer("worker");

  const { status, bytes } = await awaitExport(employee, exportId);
  expect(status).toBe("ready");
  expect((await readPdf(bytes))[0].lines).toContain("Total €27.15");
});
