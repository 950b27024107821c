import { countUse } from "../../context/rate-limits.ts";
import { SESSION_COOKIE, tokenOf, type ApiRequest } from "../../graphql/request.ts";
import { sessionOfToken, type IssuedSession, type Session } from "./sessions.ts";
import { loadViewer, type Viewer } from "./viewer.ts";

// The cookie outlives its token, so that a lapsed session can be told from none.
const COOKIE_SECONDS = 400 * 24 * 60 * 60;

export async function sessionOf(request: ApiRequest): Promise<Session> {
  const session = await sessionOfToken(request.runtime, tokenOf(request));
  await countUse("operations", session.accountId);
  return session;
}

/** Gives a new token to the phone in the answer, and to the browser in a cookie that its scripts cannot read. */
export async function deliverToken(
  { runtime, reply }: ApiRequest,
  { session, token }: IssuedSession,
): Promise<{ token: string | null; viewer: Viewer }> {
  const viewer = await loadViewer(runtime, session);
  if (session.client === "mobile") return { token, viewer };

  reply?.setCookie(SESSION_COOKIE, token, {
    path: "/",
    httpOnly: true,
    sameSite: "strict",
    secure: runtime.publicUrl.startsWith("https:"),
    maxAge: COOKIE_SECONDS,
  });
  return { token: null, viewer };
}
