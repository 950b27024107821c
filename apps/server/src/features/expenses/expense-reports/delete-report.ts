import type { MemberContext } from "../../../context/context.ts";
import { lockOwnReport } from "./own-report.ts";
import { setLines } from "./save-report.ts";

/** Its expenses stay, as loose drafts. */
export async function deleteReport(context: MemberContext, id: string): Promise<string> {
  await setLines(context, await lockOwnReport(context, id), []);
  await context.db.deleteFrom("expenseReports").where("id", "=", id).execute();
  return id;
}
