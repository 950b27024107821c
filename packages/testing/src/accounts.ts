import { apiUser } from "./api-user.ts";

const PHONE = `{ client: mobile, name: "Phone" }`;

export const SEND_CODE = "mutation ($email: String!) { sendCode(email: $email, language: en) }";
export const WITH_CODE = `mutation ($email: String!, $code: String!) { signInWithCode(email: $email, code: $code, device: ${PHONE}) { token } }`;
export const WITH_PASSWORD = `mutation ($email: String!, $password: String!) { signInWithPassword(email: $email, password: $password, device: ${PHONE}) { token } }`;
export const SET_PASSWORD =
  "mutation ($password: String!, $current: String) { setPassword(password: $password, currentPassword: $current) }";
export const DELETE_ACCOUNT = "mutation ($email: String!) { deleteAccount(email: $email) }";
export const REGISTER_PUSH_TOKEN = "mutation ($token: String!) { registerPushToken(token: $token) }";
export const SET_REQUIREMENT = `mutation ($requirement: SignInRequirement!, $required: Boolean!) {
  setSignInRequirement(requirement: $requirement, required: $required)
}`;

export async function aCodeFor(server, email: string) {
  await apiUser(server.url).send(SEND_CODE, { email });
  return server.mailer.sent.at(-1).subject.slice(0, 6);
}

export async function signInByCode(server, email: string) {
  const { token } = await apiUser(server.url).send(WITH_CODE, { email, code: await aCodeFor(server, email) });
  return apiUser(server.url, { email, token });
}

export function startRequiring(hr, requirement: string) {
  return hr.send(SET_REQUIREMENT, { requirement, required: true });
}
