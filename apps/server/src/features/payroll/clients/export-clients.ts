import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { idField, monthField } from "@hr/rules/input/fields";
import type { Language } from "@hr/rules/language";
import { z } from "zod";
import type { WritingTask } from "../../../context/context.ts";
import { defineExport, type ExportTask } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { defineWords } from "../../../exports/words.ts";
import { writeZip, type ZipEntry } from "../../../exports/zip.ts";
import { makeMonthFile } from "../files/make-month-file.ts";
import { recordDownload, type MadeFile } from "../month/downloads.ts";
import { loadMonthStatus, loadMonthsToDownload } from "../month/month-status.ts";
import { enterClients, loadClients, type Client } from "./clients.ts";

const zipWords = defineWords({
  clients: { en: "clients", it: "clienti" },
  summary: { en: "summary", it: "riepilogo" },
  open: { en: "Left out: the month is not closed.", it: "Escluso: il mese non è chiuso." },
  lacksCodes: { en: "Left out: numbers or codes are missing.", it: "Escluso: mancano matricole o codici." },
});

const zipRequest = z.object({ accountId: idField, monthsByMemberId: z.record(idField, z.array(monthField)) });

export const clientsExport = defineExport({
  name: "exportClients",
  request: zipRequest,
  async produce(task, { accountId, monthsByMemberId }) {
    const { member, now, organisation } = await task.inTransaction(async (context) => context);

    // A client may have ended the consultant's access since the file was asked for.
    const clients = await loadClients(task.runtime, accountId);
    const wanted = clients.flatMap(
      (client) => monthsByMemberId[client.memberId]?.map((month) => ({ client, month })) ?? [],
    );
    return {
      fileName: fileNameOf([zipWords(member.language)("clients"), dateInZone(now, organisation.timeZone)], "zip"),
      bytes: writeZip(entriesOf(task, wanted, member.language)),
    };
  },
});

/** The months are settled now, since a job that is tried again may already have marked some as downloaded. */
export async function exportClients(task: WritingTask, accountId: string, memberIds: string[]): Promise<string> {
  const monthsByMemberId: Record<string, CalendarMonth[]> = {};
  for (const client of await enterClients(task.runtime, accountId, memberIds)) {
    monthsByMemberId[client.memberId] = await client.inTransaction(loadMonthsToDownload);
  }
  return task.commit((context) => clientsExport.start(context, { accountId, monthsByMemberId }));
}

/** Each month's usual file, then a summary of what is in the archive, what is incomplete and what was left out. */
async function* entriesOf(
  { reportProgress }: ExportTask,
  wanted: { client: Client; month: CalendarMonth }[],
  language: Language,
): AsyncIterable<ZipEntry> {
  const t = zipWords(language);
  const summary: string[] = [];
  const packed: { client: Client; made: MadeFile }[] = [];

  for (const [index, { client, month }] of wanted.entries()) {
    const { versions, usualFile, lacksCodes } = await client.inTransaction((context) =>
      loadMonthStatus(context, month),
    );
    const [newest] = versions;
    if (!newest || lacksCodes) {
      summary.push(`${client.organisationName}, ${month}`, t(newest ? "lacksCodes" : "open"), "");
      continue;
    }

    const { bytes, ...made } = await makeMonthFile(client, { month, version: newest.version }, usualFile);
    // Two clients may share a name or a company code.
    const isTaken = packed.some((other) => other.made.fileName === made.fileName);
    const path = isTaken ? `${index + 1}/${made.fileName}` : made.fileName;
    yield { path, bytes };

    packed.push({ client, made });
    summary.push(`${client.organisationName}, ${month} v${newest.version}`, path, ...newest.notes, "");
    await reportProgress(index / wanted.length);
  }
  yield { path: fileNameOf([t("summary")], "txt"), bytes: Buffer.from(summary.join("\r\n")) };

  // Only now, so that no client counts as downloaded if another's file could not be made.
  for (const { client, made } of packed) await client.inTransaction((context) => recordDownload(context, made));
}
