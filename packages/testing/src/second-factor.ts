import { TOTP } from "otpauth";
import { signInByCode } from "./accounts.ts";
import { apiUser, refusalOf } from "./api-user.ts";

export const START_SETUP = "mutation { startSecondFactorSetup { id secret recoveryCodes } }";
export const FINISH_SETUP = "mutation ($id: Id!, $code: String!) { finishSecondFactorSetup(id: $id, code: $code) }";
export const TURN_OFF = "mutation { turnOffSecondFactor }";
export const CONFIRM_IDENTITY = "mutation ($code: String!) { confirmIdentity(code: $code) }";
export const CONFIRM_ADDRESS_CHANGE =
  "mutation ($id: Id!, $code: String!) { confirmAddressChange(memberId: $id, code: $code) }";
export const MAKE_RESET_CODE = "mutation ($id: Id!) { makeResetCode(memberId: $id) }";
export const WITH_SECOND_FACTOR = `mutation ($ticket: String!, $code: String!) {
  signInWithSecondFactor(ticket: $ticket, code: $code, device: { client: mobile, name: "Phone" }) { token }
}`;

/** What an authenticator app shows, some steps of 30 seconds after the server's time. */
export function appCode(server, secret: string, steps = 0) {
  const now = server.runtime?.clock() ?? new Date();
  return new TOTP({ secret }).generate({ timestamp: now.getTime() + steps * 30_000 });
}

/** Sets one up. That uses the present code, so it also gives the next one. */
export async function aSecondFactor(server, person) {
  const setup = await person.send(START_SETUP);
  await person.send(FINISH_SETUP, { id: setup.id, code: appCode(server, setup.secret) });
  return { ...setup, nextCode: appCode(server, setup.secret, 1) };
}

/** Takes the first step with an e-mailed code. Gives the function that takes the second. */
export async function aWaitingSignIn(server, { id, email }) {
  const { ticket } = (await refusalOf(signInByCode(server, email))).values;
  return async (code: string) => {
    const { token } = await apiUser(server.url).send(WITH_SECOND_FACTOR, { ticket, code });
    return apiUser(server.url, { id, email, token });
  };
}
