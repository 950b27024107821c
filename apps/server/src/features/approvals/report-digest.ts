import { sql, type RawBuilder } from "kysely";

/** A checksum that changes with an expense report's title, lines or receipts. */
export function digestOfReport(id: string): RawBuilder<string | null> {
  return sql`(
    select encode(sha256(convert_to(title || array(
      select (expenses.id, expenses.revision, receipts.id)
      from expenses left join receipts on receipts.expense_id = expenses.id
      where expenses.report_id = expense_reports.id order by expenses.id, receipts.id
    )::text, 'UTF8')), 'hex')
    from expense_reports where id = ${id}
  )`;
}
