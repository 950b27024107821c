import { AUDIT_TOPICS } from "@hr/rules/organisation/inputs";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { RowCountType, TABLE_ARGUMENTS, tableType } from "../../../graphql/tables.ts";
import { listAuditEntries } from "./audit-queries.ts";

const AuditTopicType = builder.enumType("AuditTopic", { values: AUDIT_TOPICS });

const AuditChangeType = builder.simpleObject("AuditChange", {
  fields: (t) => ({ label: t.string(), before: t.string({ nullable: true }), after: t.string({ nullable: true }) }),
});

const AuditEntryType = builder.simpleObject("AuditEntry", {
  fields: (t) => ({
    id: t.string(),
    at: t.field({ type: "Instant" }),
    actorName: t.string(),
    callerName: t.string({ description: "The device that acted for them. Empty if it is unknown, or was the server." }),
    byApiKey: t.boolean({ description: "If so, the caller is the key, and the actor is the person who made it." }),
    summary: t.string(),
    changes: t.field({ type: [AuditChangeType] }),
  }),
});

builder.queryField("auditEntries", (t) =>
  t.field({
    type: tableType(AuditEntryType, RowCountType),
    args: {
      topics: t.arg({ type: [AuditTopicType], defaultValue: [...AUDIT_TOPICS] }),
      search: t.arg.string({ defaultValue: "" }),
      ...TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listAuditEntries(context, args)),
  }),
);
