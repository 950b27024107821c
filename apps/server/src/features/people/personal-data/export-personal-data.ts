import { strToU8 } from "fflate";
import mime from "mime";
import { z } from "zod";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { writeZip, type ZipEntry } from "../../../exports/zip.ts";
import type { FileStore } from "../../../files/file-store.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { loadPersonalData, type PersonalData } from "./load-personal-data.ts";
import type { Subject } from "./personal-tables.ts";

const TITLE = { en: "Personal data", it: "Dati personali" };

const rowWithFile = z.object({ id: z.coerce.string(), storage_key: z.string(), media_type: z.string().default("") });

export const personalDataExport = defineExport({
  name: "exportPersonalData",
  request: z.object({ id: z.string() }),
  produce: ({ runtime, inTransaction }, { id }) =>
    inTransaction(async (context) => {
      const person = await loadSubject(context, id);
      const data = await loadPersonalData(context.db, person);
      return {
        fileName: fileNameOf([TITLE[context.member.language], person.name], "zip"),
        bytes: writeZip(entriesOf(data, runtime.files)),
      };
    }),
});

/** Starts the export of all that the organisation holds about one person. */
export async function exportPersonalData(context: MemberContext, id: string): Promise<string> {
  const { name } = await loadSubject(context, id);
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Exported all data about ${name}`, it: `Ha esportato tutti i dati di ${name}` },
  });
  return personalDataExport.start(context, { id });
}

function loadSubject({ db, member }: MemberContext, id: string): Promise<Subject> {
  requirePermission(member, "people.export");
  return db
    .selectFrom("members")
    .select(["id", "name", "email"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
}

async function* entriesOf({ rowsByTable, namesById }: PersonalData, files: FileStore): AsyncIterable<ZipEntry> {
  yield jsonEntry("names.json", namesById);
  for (const [table, rows] of rowsByTable) {
    yield jsonEntry(`${table}.json`, rows);
    for (const file of rows.flatMap((row) => rowWithFile.safeParse(row).data ?? [])) {
      const bytes = await files.read(file.storage_key);
      if (bytes) yield { path: `${table}/${file.id}.${mime.getExtension(file.media_type) ?? "bin"}`, bytes };
    }
  }
}

function jsonEntry(path: string, value: unknown): ZipEntry {
  return { path, bytes: strToU8(JSON.stringify(value, null, 2)) };
}
