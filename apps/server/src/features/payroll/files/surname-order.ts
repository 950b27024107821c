import type { Payee } from "@hr/rules/payroll/payroll-month";
import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { bySurname } from "../../../database/orders.ts";
import { jsonb } from "../../../database/sql.ts";
import type { MonthSource } from "../month/count-month.ts";

/** Puts a month's people in the order of the Payroll screen. */
export async function inSurnameOrder(db: Db, source: MonthSource): Promise<MonthSource> {
  if ("attendance" in source) return { ...source, payees: await sorted(db, source.payees) };
  return { ...source, people: await sorted(db, source.people) };
}

async function sorted<Person extends Pick<Payee, "id" | "name">>(db: Db, people: Person[]): Promise<Person[]> {
  const names = jsonb(people.map(({ id, name }) => ({ id, name })));
  const { rows } = await sql<{ id: string }>`
    select payee.id from jsonb_to_recordset(${names}) as payee (id uuid, name text)
    left join members on members.id = payee.id
    order by ${bySurname("members", "payee.name")}, payee.name, payee.id
  `.execute(db);
  const byId = new Map(people.map((person) => [person.id, person]));
  return rows.flatMap(({ id }) => byId.get(id) ?? []);
}
