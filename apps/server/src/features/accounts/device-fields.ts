import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { listDevices, signOutDevice } from "./devices.ts";
import { sessionOf } from "./hand-over.ts";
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

builder.mutationField("signOutDevice", (t) =>
  t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    async resolve(_, { id }, request) {
      await signOutDevice(request.runtime, await sessionOf(request), id);
      return true;
    },
  }),
);
