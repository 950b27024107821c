import type { Db } from "../../database/database.ts";

/** Every employee, with all that a file may call them by. */
export function selectListedEmployees(db: Db) {
  return db
    .selectFrom("members")
    .select(["id", "legalName as name", "email", "payrollNumber"])
    .where("employed", "=", true)
    .where("erasedAt", "is", null);
}
