import { replaceEqualDeep } from "@tanstack/react-query";
import pLimit from "p-limit";
import { createApi, isSessionRefusal, type Api } from "../api/create-api.ts";
import { graphql } from "../api/graphql.ts";
import type { Device } from "../device/device.ts";
import { observable, type Observable } from "../observable.ts";
import { bearer, forgetOwedSignOut, oweSignOut, owesSignOut, sendOwedSignOut } from "./owed-sign-out.ts";
import { eraseLoaded, eraseSession, readStoredSession, storeSession } from "./stored-session.ts";
import { SIGNED_IN, VIEWER, type SignedIn } from "./viewer.ts";

const RENEW_WITHIN_MS = 20 * 24 * 60 * 60_000;

export const LOAD_VIEWER = graphql(
  `
    query LoadViewer {
      viewer {
        ...Viewer
      }
    }
  `,
  [VIEWER],
);
const ENTER = graphql(
  `
    mutation EnterOrganisation($memberId: Id!) {
      enterOrganisation(memberId: $memberId) {
        ...SignedIn
      }
    }
  `,
  [SIGNED_IN],
);

interface SessionState {
  /** `lapsed` is the server's word. Until it can be reached, a session past its date stays `signedIn`. */
  status: "starting" | "signedOut" | "signedIn" | "lapsed";
  signedIn: SignedIn | null;
}

export interface Session extends Observable<SessionState> {
  /** For the account, whichever member it is. */
  api: Api;
  headers: () => Record<string, string>;
  /** Does nothing a second time. */
  restore: () => Promise<void>;
  /** Asks the server who we are now. It changes nothing if the server cannot be reached. */
  refresh: () => Promise<void>;
  /** Runs a mutation that issues a token, and takes that token on. */
  exchange: (issue: (api: Api) => Promise<SignedIn>) => Promise<void>;
  enterOrganisation: (memberId: string) => Promise<void>;
  signOut: () => Promise<void>;
}

/** `onEnded` is called when the server says that the session is over. */
export function createSession(device: Device, onEnded?: () => void): Session {
  const state = observable<SessionState>({ status: "starting", signedIn: null });
  const headers = (): Record<string, string> => bearer(state.get().signedIn?.token);
  const api = createApi(device, { headers });
  // An exchange ends the old token, so a refresh that overlapped it would look like a revocation.
  const withLock = pLimit(1);

  async function adopt(signedIn: SignedIn): Promise<void> {
    const before = state.get().signedIn;
    if (before && before.viewer.email !== signedIn.viewer.email) await forget();
    await storeSession(device, signedIn);
    state.set(replaceEqualDeep(state.get(), { status: "signedIn", signedIn }));
    if (signedIn.viewer.workplace?.hasLeft) await eraseLoaded(device);
  }

  async function forget(): Promise<void> {
    state.set({ status: "signedOut", signedIn: null });
    await eraseSession(device);
  }

  async function enter(memberId: string): Promise<void> {
    await adopt((await api.request(ENTER, { memberId })).enterOrganisation);
  }

  async function refresh(): Promise<void> {
    const { signedIn } = state.get();
    if (!signedIn) return sendOwedSignOut(device);
    try {
      const { viewer } = await api.request(LOAD_VIEWER, {});
      await adopt({ token: signedIn.token, viewer });
      const endsSoon = Date.parse(viewer.expiresAt) - Date.now() < RENEW_WITHIN_MS;
      if (endsSoon && !viewer.bySingleSignOn && viewer.workplace?.hasLeft === false)
        await enter(viewer.workplace.member.id);
    } catch (failure) {
      if (!isSessionRefusal(failure)) return;
      if (failure.code === "SESSION_LAPSED") state.set({ status: "lapsed", signedIn });
      else await forget();
      onEnded?.();
    }
  }

  async function restore(): Promise<void> {
    if (state.get().status !== "starting") return;
    const signedIn = (await readStoredSession(device)) ?? (await sessionOfCookie());
    state.set({ status: signedIn ? "signedIn" : "signedOut", signedIn });
  }

  /** A browser may clear a site's storage and keep its cookie, as Safari does after a week away. */
  async function sessionOfCookie(): Promise<SignedIn | null> {
    if (device.installation.client !== "web" || (await owesSignOut(device))) return null;
    const answer = await api.request(LOAD_VIEWER, {}).catch(() => null);
    return answer && { token: null, viewer: answer.viewer };
  }

  async function exchange(issue: (api: Api) => Promise<SignedIn>): Promise<void> {
    await sendOwedSignOut(device);
    await adopt(await issue(api));
    await forgetOwedSignOut(device);
  }

  async function signOut(): Promise<void> {
    await oweSignOut(device, state.get().signedIn?.token ?? null);
    await forget();
    device.page?.forgetAddress();
    await sendOwedSignOut(device);
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    api,
    headers,
    restore: () => withLock(restore),
    refresh: () => withLock(refresh),
    exchange: (issue) => withLock(() => exchange(issue)),
    enterOrganisation: (memberId) => withLock(() => enter(memberId)),
    signOut: () => withLock(signOut),
  };
}
