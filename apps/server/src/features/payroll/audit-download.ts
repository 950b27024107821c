import type { MemberContext } from "../../context/context.ts";
import { recordAudit } from "../organisation/audit/audit.ts";

export function auditDownload(context: MemberContext, name: string): Promise<void> {
  return recordAudit(context, { topic: "payroll", summary: { en: `Downloaded ${name}`, it: `Ha scaricato ${name}` } });
}
