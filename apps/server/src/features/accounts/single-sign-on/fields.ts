import { deviceInput, singleSignOnInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { builder } from "../../../graphql/builder.ts";
import { deliverToken } from "../deliver-token.ts";
import { countTry } from "../throttle.ts";
import { ClientType, DeviceInput, SignedInType } from "../types.ts";
import { finishSingleSignOn, startSingleSignOn } from "./sign-in.ts";

const StartType = builder.simpleObject("SingleSignOnStart", {
  fields: (t) => ({
    url: t.string({ description: "The provider's page, for the system's browser." }),
    ticket: t.string({ description: "Stays on the device until `finishSingleSignOn`." }),
  }),
});

builder.queryField("identityProviderName", (t) =>
  t.string({
    nullable: true,
    description: "Null on a server without single sign-on.",
    resolve: (_, _args, { runtime }) => runtime.identityProvider?.name,
  }),
);

builder.mutationFields((t) => ({
  startSingleSignOn: t.field({
    type: StartType,
    args: { client: t.arg({ type: ClientType }) },
    async resolve(_, { client }, { runtime, http }) {
      await countTry(runtime, "signInsPerAddress", http.ip);
      return startSingleSignOn(runtime, client);
    },
  }),
  finishSingleSignOn: t.field({
    type: SignedInType,
    args: { ticket: t.arg.string(), answer: t.arg.string(), device: t.arg({ type: DeviceInput }) },
    async resolve(_, args, request) {
      await countTry(request.runtime, "signInsPerAddress", request.http.ip);
      const input = parseInput(singleSignOnInput, args);
      const device = parseInput(deviceInput, args.device);
      return deliverToken(request, await finishSingleSignOn(request.runtime, input, device));
    },
  }),
}));
