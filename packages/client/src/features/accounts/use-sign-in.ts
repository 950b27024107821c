import {
  codeRequestInput,
  codeSignInInput,
  passwordSignInInput,
  secondFactorCodeInput,
  type CodeSignInInput,
  type PasswordSignInInput,
} from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { graphql } from "../../api/graphql.ts";
import { useDevice } from "../../device/device-context.ts";
import { useSession } from "../../session/session-context.ts";
import { SIGNED_IN } from "../../session/viewer.ts";
import { useLocale } from "../../text/locale.ts";
import { forgetAwaitedCode, rememberAwaitedCode } from "./awaited-code.ts";

export const SEND_CODE = graphql(`
  mutation SendCode($email: String!, $language: Language!) {
    sendCode(email: $email, language: $language)
  }
`);

const WITH_CODE = graphql(
  `
    mutation SignInWithCode($email: String!, $code: String!, $device: DeviceInput!) {
      signedIn: signInWithCode(email: $email, code: $code, device: $device) {
        ...SignedIn
      }
    }
  `,
  [SIGNED_IN],
);

const WITH_PASSWORD = graphql(
  `
    mutation SignInWithPassword($email: String!, $password: String!, $device: DeviceInput!) {
      signedIn: signInWithPassword(email: $email, password: $password, device: $device) {
        ...SignedIn
      }
    }
  `,
  [SIGNED_IN],
);

const WITH_SECOND_FACTOR = graphql(
  `
    mutation SignInWithSecondFactor($ticket: String!, $code: String!, $device: DeviceInput!) {
      signedIn: signInWithSecondFactor(ticket: $ticket, code: $code, device: $device) {
        ...SignedIn
      }
    }
  `,
  [SIGNED_IN],
);

interface SignIn {
  sendCode: (email: string) => Promise<void>;
  forgetCode: () => Promise<void>;
  withCode: (input: CodeSignInInput) => Promise<void>;
  withPassword: (input: PasswordSignInInput) => Promise<void>;
  withSecondFactor: (ticket: string, code: string) => Promise<void>;
}

export function useSignIn(): SignIn {
  const session = useSession();
  const { language } = useLocale();
  const { installation, storage } = useDevice();
  const { client, deviceName } = installation;
  return {
    async sendCode(email) {
      await session.api.request(SEND_CODE, { ...parseInput(codeRequestInput, { email }), language });
      await rememberAwaitedCode(storage, email);
    },
    forgetCode: () => forgetAwaitedCode(storage),
    withCode: (input) =>
      session.exchange(async (api) => {
        const device = { client, name: await deviceName() };
        const { signedIn } = await api.request(WITH_CODE, { ...parseInput(codeSignInInput, input), device });
        await forgetAwaitedCode(storage);
        return signedIn;
      }),
    withPassword: (input) =>
      session.exchange(async (api) => {
        const device = { client, name: await deviceName() };
        return (await api.request(WITH_PASSWORD, { ...parseInput(passwordSignInInput, input), device })).signedIn;
      }),
    withSecondFactor: (ticket, code) =>
      session.exchange(async (api) => {
        const device = { client, name: await deviceName() };
        const input = parseInput(secondFactorCodeInput, { code });
        return (await api.request(WITH_SECOND_FACTOR, { ...input, ticket, device })).signedIn;
      }),
  };
}
