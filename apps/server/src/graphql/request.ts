import type { FastifyReply, FastifyRequest } from "fastify";
import { KEY_PREFIX, type AdmittedKey } from "../context/api-key.ts";
import type { Runtime } from "../services.ts";

export const SESSION_COOKIE = "session";

/** What every resolver is given. */
export interface ApiRequest {
  runtime: Runtime;
  http: FastifyRequest;
  /** A subscription has none. */
  reply?: FastifyReply;
  /** Set for a query or a subscription. */
  isRead?: boolean;
  /** Set for a mutation that came with an `Idempotency-Key`. */
  attemptId?: string;
  /** Set for a mutation that came with an `X-Revision`. */
  revision?: number;
  /** Set for a query or mutation that came with an API key. */
  key?: AdmittedKey;
}

/** An API key counts only in the header. */
export function keyTokenOf({ http }: ApiRequest): string | undefined {
  const { authorization } = http.headers;
  return authorization?.startsWith(`Bearer ${KEY_PREFIX}`) ? authorization.slice("Bearer ".length) : undefined;
}

declare module "mercurius" {
  interface MercuriusContext {
    http: FastifyRequest;
  }
}

/** The phone sends its token in a header. The browser's cookie counts only on requests from our own pages. */
export function tokenOf({ http, runtime }: ApiRequest): string | undefined {
  const { authorization, origin, host } = http.headers;
  if (authorization) return authorization.replace(/^Bearer /, "");
  const fromOwnPage = origin === undefined || origin === runtime.publicUrl || URL.parse(origin)?.host === host;
  return fromOwnPage ? http.cookies[SESSION_COOKIE] : undefined;
}

/** A read waits its turn, and is dropped if its caller has left by then. A write goes ahead. */
export function writesFirst<Result>(
  { isRead, http, runtime }: ApiRequest,
  work: () => Promise<Result>,
): Promise<Result> {
  return isRead ? runtime.readLimit(http.socket, work) : work();
}
