import { randomUUID } from "node:crypto";
import { finder, nameKey } from "@hr/rules/imports/finders";
import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { batchesOf } from "../../database/batches.ts";
import { noteNaming } from "../../imports/note-naming.ts";
import { changesOf } from "./audit/audit.ts";
import { auditImport } from "./audit/imported-record.ts";
import { NAME, NOUNS } from "./labels.ts";
import type { NamedTable } from "./named-record-queries.ts";

const NEW_RECORDS = {
  customers: { en: "New customers", it: "Nuovi clienti" },
  profiles: { en: "New profiles", it: "Nuovi profili" },
};

interface Named {
  id: string;
  name: string;
  active: boolean;
}

/** The customers or profiles that an import refers to by name. */
export interface NamedList {
  /** The record of that name. One that does not exist is noted, and added by `addMissing`. */
  find: (name: string) => Named;
  notes: () => Translated[];
  addMissing: () => Promise<void>;
}

export async function loadNamedList(context: MemberContext, table: NamedTable): Promise<NamedList> {
  const stored = await context.db
    .selectFrom(table)
    .select(["id", "name", "active"])
    .orderBy("active", "desc")
    .orderBy("name")
    .execute();
  const byName = finder(stored, ({ name }) => name);
  const missing = new Map<string, Named>();

  return {
    find(name) {
      const known = byName(name)[0] ?? missing.get(nameKey(name));
      if (known) return known;
      const record = { id: randomUUID(), name, active: true };
      missing.set(nameKey(name), record);
      return record;
    },
    notes: () =>
      noteNaming(
        NEW_RECORDS[table],
        [...missing.values()].map(({ name }) => name),
      ),
    async addMissing() {
      const added = [...missing.values()];
      for (const batch of batchesOf(added)) await context.db.insertInto(table).values(batch).execute();
      await auditImport(
        context,
        { topic: "settings", noun: NOUNS[table] },
        added.map(({ name }) => ({ name, isNew: true, changes: changesOf({ name: NAME }, null, { name }) })),
      );
    },
  };
}
