import "./device-fields.ts";
import "./second-factor/fields.ts";
import "./single-sign-on/fields.ts";
import {
  accountDeletionInput,
  codeRequestInput,
  codeSignInInput,
  deviceInput,
  passwordInput,
  passwordSignInInput,
} from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { builder } from "../../graphql/builder.ts";
import { LanguageType } from "../../graphql/common-types.ts";
import { SESSION_COOKIE, writesFirst } from "../../graphql/request.ts";
import { deleteAccount } from "./delete-account.ts";
import { deliverToken, sessionOf } from "./deliver-token.ts";
import { sendCode } from "./send-code.ts";
import { endSessions, renewSession } from "./sessions.ts";
import { setPassword } from "./set-password.ts";
import { signInWithCode } from "./sign-in-with-code.ts";
import { signInWithPassword } from "./sign-in-with-password.ts";
import { countTry } from "./throttle.ts";
import { DeviceInput, SignedInType, ViewerType } from "./types.ts";
import { loadViewer } from "./viewer.ts";

builder.queryField("viewer", (t) =>
  t.field({
    type: ViewerType,
    resolve: (_, _args, request) =>
      writesFirst(request, async () => loadViewer(request.runtime, await sessionOf(request))),
  }),
);

builder.mutationFields((t) => ({
  sendCode: t.boolean({
    args: { email: t.arg.string(), language: t.arg({ type: LanguageType }) },
    async resolve(_, args, { runtime, http }) {
      await countTry(runtime, "signInsPerAddress", http.ip);
      await sendCode(runtime, parseInput(codeRequestInput, args).email, args.language);
      return true;
    },
  }),
  signInWithCode: t.field({
    type: SignedInType,
    args: { email: t.arg.string(), code: t.arg.string(), device: t.arg({ type: DeviceInput }) },
    async resolve(_, args, request) {
      const device = parseInput(deviceInput, args.device);
      return deliverToken(request, await signInWithCode(request.runtime, parseInput(codeSignInInput, args), device));
    },
  }),
  signInWithPassword: t.field({
    type: SignedInType,
    args: { email: t.arg.string(), password: t.arg.string(), device: t.arg({ type: DeviceInput }) },
    async resolve(_, args, request) {
      await countTry(request.runtime, "signInsPerAddress", request.http.ip);
      const device = parseInput(deviceInput, args.device);
      return deliverToken(
        request,
        await signInWithPassword(request.runtime, parseInput(passwordSignInInput, args), device),
      );
    },
  }),
  enterOrganisation: t.field({
    description: "Exchanges the token for one that names this membership and lasts another 30 days.",
    type: SignedInType,
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: async (_, { memberId }, request) =>
      deliverToken(request, await renewSession(request.runtime, await sessionOf(request), memberId)),
  }),
  setPassword: t.boolean({
    args: { password: t.arg.string(), currentPassword: t.arg.string({ required: false }) },
    async resolve(_, args, request) {
      await setPassword(request.runtime, await sessionOf(request), parseInput(passwordInput, args));
      return true;
    },
  }),
  deleteAccount: t.boolean({
    description: "Erases the caller's sign-in, confirmed by its address. The employers' records stay.",
    args: { email: t.arg.string() },
    async resolve(_, args, request) {
      await deleteAccount(request.runtime, await sessionOf(request), parseInput(accountDeletionInput, args).email);
      return true;
    },
  }),
  signOut: t.boolean({
    async resolve(_, _args, request) {
      request.reply?.clearCookie(SESSION_COOKIE, { path: "/" });
      const session = await sessionOf(request);
      await endSessions(request.runtime.database.owner, [session.id]);
      return true;
    },
  }),
}));
