import { answerIn } from "@hr/rules/accounts/single-sign-on";
import { apiUser } from "./api-user.ts";

export const START_SINGLE_SIGN_ON = "mutation { startSingleSignOn(client: mobile) { url ticket } }";
export const FINISH_SINGLE_SIGN_ON = `mutation ($ticket: String!, $answer: String!) {
  finishSingleSignOn(ticket: $ticket, answer: $answer, device: { client: mobile, name: "Phone" }) { token }
}`;

/** What the provider says of a person. */
export function workAccountOf({ email }, claims = {}) {
  return { sub: `subject of ${email}`, email, email_verified: true, ...claims };
}

/** Does what a phone's browser would, and gives the link that opens the app. With null, the person cancels. */
export async function visitProvider(url: string, claims, request = fetch) {
  const cookies = [];
  let next = new URL(url);
  while (next.protocol === "http:") {
    if (next.pathname.startsWith("/interaction/"))
      next = new URL(`?claims=${encodeURIComponent(JSON.stringify(claims))}`, next.href);
    const response = await request(next.href, { redirect: "manual", headers: { cookie: cookies.join("; ") } });
    if (!response.headers.has("location")) throw new Error(await response.text());
    cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(";")[0]));
    next = new URL(response.headers.get("location"), next.href);
  }
  return next.href;
}

/** A sign-in that has come back from the provider, and has yet to be finished. */
export async function anAnsweredSignIn(server, claims) {
  const { url, ticket } = await apiUser(server.url).send(START_SINGLE_SIGN_ON);
  return { ticket, answer: answerIn(await visitProvider(url, claims)) };
}

export async function signInByProvider(server, claims) {
  const { token } = await apiUser(server.url).send(FINISH_SINGLE_SIGN_ON, await anAnsweredSignIn(server, claims));
  return apiUser(server.url, { email: claims.email, token });
}
