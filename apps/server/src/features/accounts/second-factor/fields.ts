import { deviceInput, secondFactorCodeInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { builder } from "../../../graphql/builder.ts";
import { deliverToken, sessionOf } from "../deliver-token.ts";
import { countTry } from "../throttle.ts";
import { DeviceInput, SignedInType } from "../types.ts";
import { confirmAddressChange } from "./address-changes.ts";
import { confirmIdentity } from "./confirm-identity.ts";
import { finishSetup, startSetup } from "./set-up.ts";
import { signInWithSecondFactor } from "./sign-in-with-second-factor.ts";
import { loadStatus } from "./status.ts";
import { turnOffSecondFactor } from "./turn-off.ts";

const StatusType = builder.simpleObject("SecondFactor", {
  fields: (t) => ({
    isOn: t.boolean(),
    wasReset: t.boolean({ description: "No new sign-in works until it is set up again or turned off." }),
    recoveryCodesLeft: t.int(),
    requiredBy: t.string({ nullable: true, description: "The name of an organisation that requires it." }),
  }),
});

const SetupType = builder.simpleObject("SecondFactorSetup", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    secret: t.string(),
    link: t.string({ description: "Adds the secret to an authenticator app on the same device." }),
    qrRows: t.stringList({ description: "The link as a QR code, with 1 for a dark square and 0 for a light one." }),
    recoveryCodes: t.stringList(),
  }),
});

builder.queryField("secondFactor", (t) =>
  t.field({
    type: StatusType,
    resolve: async (_, _args, request) => loadStatus(request.runtime, await sessionOf(request)),
  }),
);

builder.mutationFields((t) => ({
  signInWithSecondFactor: t.field({
    type: SignedInType,
    description: "Finishes a sign-in that was refused with `SECOND_FACTOR_NEEDED`, whose values hold the ticket.",
    args: { ticket: t.arg.string(), code: t.arg.string(), device: t.arg({ type: DeviceInput }) },
    async resolve(_, { ticket, ...args }, request) {
      await countTry(request.runtime, "signInsPerAddress", request.http.ip);
      const { code } = parseInput(secondFactorCodeInput, args);
      const device = parseInput(deviceInput, args.device);
      return deliverToken(request, await signInWithSecondFactor(request.runtime, { ticket, code }, device));
    },
  }),
  confirmIdentity: t.boolean({
    description: "Answers `CONFIRM_IDENTITY` with a code of the second factor, or an e-mailed one if there is none.",
    args: { code: t.arg.string() },
    async resolve(_, args, request) {
      await confirmIdentity(request.runtime, await sessionOf(request), parseInput(secondFactorCodeInput, args).code);
      return true;
    },
  }),
  startSecondFactorSetup: t.field({
    type: SetupType,
    resolve: async (_, _args, request) => startSetup(request.runtime, await sessionOf(request)),
  }),
  finishSecondFactorSetup: t.boolean({
    description: "Also signs the account out everywhere else.",
    args: { id: t.arg({ type: "Id" }), code: t.arg.string() },
    async resolve(_, { id, ...args }, request) {
      await finishSetup(request.runtime, await sessionOf(request), { id, ...parseInput(secondFactorCodeInput, args) });
      return true;
    },
  }),
  turnOffSecondFactor: t.boolean({
    async resolve(_, _args, request) {
      await turnOffSecondFactor(request.runtime, await sessionOf(request));
      return true;
    },
  }),
  confirmAddressChange: t.boolean({
    description: "Moves one of the viewer's `addressChanges` to this account, with a code of the old account's factor.",
    args: { memberId: t.arg({ type: "Id" }), code: t.arg.string() },
    async resolve(_, { memberId, ...args }, request) {
      const session = await sessionOf(request);
      await confirmAddressChange(request.runtime, session, { memberId, ...parseInput(secondFactorCodeInput, args) });
      return true;
    },
  }),
}));
