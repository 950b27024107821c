import type { Identity } from "@hr/rules/erasure/mentions";
import { PERSON_LABELS } from "@hr/rules/people/labels";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../../database/database.ts";

const { name, legalName, email, pendingEmail, codiceFiscale } = PERSON_LABELS;

/** The changes in the audit entries about a person. */
function changesAbout(id: string): RawBuilder<unknown> {
  return sql`(
    select actor_id, change -> 'label' ->> 'en' as label, change ->> 'before' as before, change ->> 'after' as after
    from audit_entries, jsonb_array_elements(changes) as change where member_id = ${id} and topic = 'people'
  ) as change`;
}

function auditedValues(id: string, labels: { en: string }[]): RawBuilder<unknown> {
  return sql`select unnest(array[before, after]) from ${changesAbout(id)} where label = any(${labels.map(({ en }) => en)})`;
}

async function loadTexts(db: Db, ...queries: RawBuilder<unknown>[]): Promise<string[]> {
  const { rows } = await sql<{ text: string }>`
    select text from (${sql.join(queries, sql` union `)}) as found (text) where text <> ''
  `.execute(db);
  return rows.map(({ text }) => text);
}

/** All that the person has ever been known by, and all that anyone else in the organisation is known by now. */
export async function loadIdentities(db: Db, id: string): Promise<{ person: Identity; others: Identity }> {
  const person = {
    names: await loadTexts(
      db,
      sql`select unnest(array[name, legal_name]) from members where id = ${id}`,
      sql`select holder from bank_accounts where member_id = ${id}`,
      sql`select unnest(array[name, holder]) from payments where member_id = ${id}`,
      sql`select name from tracker_names where member_id = ${id}`,
      auditedValues(id, [name, legalName]),
    ),
    codes: await loadTexts(
      db,
      sql`select unnest(array[email, pending_email, codice_fiscale]) from members where id = ${id}`,
      sql`select iban from bank_accounts where member_id = ${id}`,
      sql`select iban from payments where member_id = ${id}`,
      auditedValues(id, [email, pendingEmail, codiceFiscale]),
    ),
  };
  const others = {
    names: await loadTexts(
      db,
      sql`select unnest(array[name, legal_name]) from members where id <> ${id}`,
      sql`select name from organisations`,
      sql`select name from customers`,
    ),
    codes: await loadTexts(
      db,
      sql`select unnest(array[email, pending_email, codice_fiscale]) from members where id <> ${id}`,
      sql`select iban from bank_accounts where member_id <> ${id}`,
      sql`select iban from payment_settings`,
    ),
  };
  return { person, others };
}

/** The addresses with which they have signed in. One that HR only typed may be a stranger's. */
export function loadProvedAddresses(db: Db, id: string): Promise<string[]> {
  return loadTexts(
    db,
    sql`select email from members where id = ${id} and account_id is not null`,
    sql`select before from ${changesAbout(id)} where actor_id = ${id} and label = ${email.en}`,
  );
}
