import { pushTokenInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { sessionOf } from "./deliver-token.ts";
import { listDevices, signOutDevice } from "./devices.ts";
import { registerPushToken } from "./push-tokens.ts";
import { ClientType } from "./types.ts";

const SignedInDeviceType = builder.simpleObject("SignedInDevice", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    client: t.field({ type: ClientType }),
    startedAt: t.field({ type: "Instant" }),
    current: t.boolean(),
  }),
});

builder.queryField("devices", (t) =>
  t.field({
    type: pageType(SignedInDeviceType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: async (_, { page }, request) => listDevices(request.runtime, await sessionOf(request), page),
  }),
);

builder.mutationField("registerPushToken", (t) =>
  t.boolean({
    description: "Sends the account's approvals and decisions to this phone, until its session ends.",
    args: { token: t.arg.string() },
    async resolve(_, args, request) {
      await registerPushToken(request.runtime, await sessionOf(request), parseInput(pushTokenInput, args).token);
      return true;
    },
  }),
);

builder.mutationField("signOutDevice", (t) =>
  t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    async resolve(_, { id }, request) {
      await signOutDevice(request.runtime, await sessionOf(request), id);
      return true;
    },
  }),
);
