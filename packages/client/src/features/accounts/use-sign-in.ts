import {
  codeRequestInput,
  codeSignInInput,
  passwordSignInInput,
  type CodeSignInInput,
  type PasswordSignInInput,
} from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { graphql } from "../../api/graphql.ts";
import { useDevice } from "../../device/device-context.ts";
import { useSession } from "../../session/session-context.ts";
import { SIGNED_IN } from "../../session/viewer.ts";
import { useLocale } from "../../text/locale.ts";

const SEND_CODE = graphql(`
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

interface SignIn {
  sendCode: (email: string) => Promise<unknown>;
  withCode: (input: CodeSignInInput) => Promise<void>;
  withPassword: (input: PasswordSignInInput) => Promise<void>;
}

export function useSignIn(): SignIn {
  const session = useSession();
  const { language } = useLocale();
  const { client, deviceName } = useDevice().installation;
  return {
    sendCode: (email) => session.api.request(SEND_CODE, { ...parseInput(codeRequestInput, { email }), language }),
    withCode: (input) =>
      session.exchange(async (api) => {
        const device = { client, name: await deviceName() };
        return (await api.request(WITH_CODE, { ...parseInput(codeSignInInput, input), device })).signedIn;
      }),
    withPassword: (input) =>
      session.exchange(async (api) => {
        const device = { client, name: await deviceName() };
        return (await api.request(WITH_PASSWORD, { ...parseInput(passwordSignInInput, input), device })).signedIn;
      }),
  };
}
