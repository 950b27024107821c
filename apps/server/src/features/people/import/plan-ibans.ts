import { IBAN_LABEL } from "@hr/rules/people/labels";
import type { BankAccountInput } from "@hr/rules/reimbursements/bank-account";
import type { Db } from "../../../database/database.ts";
import type { AuditChange } from "../../organisation/audit/audit.ts";
import type { Merged } from "./merge-rows.ts";

interface IbanPlan {
  newAccount: BankAccountInput | null;
  ibanChanges: AuditChange[];
}

/** By member id. */
export async function loadIbans(db: Db): Promise<Map<string, string>> {
  const accounts = await db.selectFrom("bankAccounts").select(["memberId", "iban"]).execute();
  return new Map(accounts.map(({ memberId, iban }) => [memberId, iban]));
}

export function planIban(ibans: Map<string, string>, { row, after }: Merged): IbanPlan {
  const stored = ibans.get(after.id) ?? null;
  if (!row?.iban || row.iban === stored) return { newAccount: null, ibanChanges: [] };
  return {
    newAccount: { memberId: after.id, holder: after.legalName, iban: row.iban },
    ibanChanges: [{ label: IBAN_LABEL, before: stored, after: row.iban }],
  };
}
