import { apiKeyInput, MAX_KEY_DAYS } from "@hr/rules/api-keys/inputs";
import { KEY_PERMISSION_TABLE, KEY_PERMISSIONS } from "@hr/rules/api-keys/key-permissions";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember, taskOf } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { createApiKey } from "./create-key.ts";
import { KEY_STATUSES, listApiKeys } from "./queries.ts";
import { revokeApiKey } from "./revoke-key.ts";

const PermissionType = builder.enumType("ApiKeyPermission", {
  values: Object.fromEntries(
    KEY_PERMISSIONS.map((value) => [
      value,
      { value, description: `Opens ${KEY_PERMISSION_TABLE[value].operations.join(", ")}.` },
    ]),
  ),
});

const StatusType = builder.enumType("ApiKeyStatus", { values: KEY_STATUSES });

const ApiKeyType = builder.simpleObject("ApiKey", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    permissions: t.field({ type: [PermissionType] }),
    ending: t.string({ description: "The last characters of its token." }),
    status: t.field({ type: StatusType }),
    madeByName: t.string(),
    madeAt: t.field({ type: "Instant" }),
    expiresOn: t.field({ type: "Date" }),
    lastDay: t.field({ type: "Date", description: "That date, or its maker's leaving date if that comes first." }),
    lastUsedAt: t.field({ type: "Instant", nullable: true, description: "To within a minute." }),
  }),
});

const NewApiKeyType = builder.simpleObject("NewApiKey", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    token: t.string({ description: "For the header `Authorization: Bearer`. No query shows it again." }),
  }),
});

builder.queryField("apiKeys", (t) =>
  t.field({
    type: pageType(ApiKeyType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listApiKeys(context, page)),
  }),
);

builder.mutationFields((t) => ({
  createApiKey: t.field({
    type: NewApiKeyType,
    args: {
      name: t.arg.string(),
      permissions: t.arg({ type: [PermissionType] }),
      days: t.arg.int({ description: `It works today and for so many more days, at most ${MAX_KEY_DAYS}.` }),
    },
    // `asMember` would store the answer, with the token in it.
    resolve: (_, args, request) =>
      taskOf(request).inTransaction((context) => createApiKey(context, parseInput(apiKeyInput, args))),
  }),
  revokeApiKey: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => revokeApiKey(context, id)),
  }),
}));
