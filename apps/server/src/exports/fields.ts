import { rightsKey } from "@hr/rules/accounts/access";
import { apiKeyIdOf, type MemberContext } from "../context/context.ts";
import { accountOf } from "../context/member-account.ts";
import { notAllowed } from "../context/permissions.ts";
import type { ExportStatus } from "../database/tables.generated.ts";
import { downloadLink } from "../files/signed-links.ts";
import { asMember } from "../graphql/as-member.ts";
import { builder } from "../graphql/builder.ts";
import { exportKey } from "./define-export.ts";

interface ExportProgress {
  status: ExportStatus;
  progress: number;
  file: { name: string; link: string } | null;
}

export const DownloadType = builder.simpleObject("Download", {
  fields: (t) => ({ name: t.string(), link: t.string({ description: "A path that gives the file for 15 minutes." }) }),
});

const ExportStatusType = builder.enumType("ExportStatus", { values: ["running", "ready", "failed"] as const });

const ExportType = builder.simpleObject("Export", {
  fields: (t) => ({
    status: t.field({ type: ExportStatusType }),
    progress: t.float(),
    file: t.field({ type: DownloadType, nullable: true }),
  }),
});

builder.queryField("export", (t) =>
  t.field({
    type: ExportType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadExport(context, id)),
  }),
);

async function loadExport(
  { db, caller, member, organisation, runtime }: MemberContext,
  id: string,
): Promise<ExportProgress> {
  const { status, progress, fileName } = await db
    .selectFrom("exports")
    .select(["status", "progress", "fileName"])
    .where("id", "=", id)
    .where("memberId", "=", member.id)
    .where("accountId", "is not distinct from", accountOf(member.id))
    .where("rightsKey", "=", rightsKey(member))
    .where("apiKeyId", "is not distinct from", apiKeyIdOf(caller))
    .executeTakeFirstOrThrow(notAllowed);
  if (fileName === null) return { status, progress, file: null };
  return {
    status,
    progress,
    file: { name: fileName, link: downloadLink(runtime, exportKey(organisation.id, id), fileName) },
  };
}
