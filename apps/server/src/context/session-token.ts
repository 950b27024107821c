import { ROLES } from "@hr/rules/accounts/roles";
import { Refusal } from "@hr/rules/refusals/refusal";
import { errors, jwtVerify, SignJWT, type CryptoKey } from "jose";
import { z } from "zod";
import type { Services } from "../services.ts";
import { keyFor } from "../signing.ts";

const sessionClaims = z.object({
  /** The account. */
  sub: z.string(),
  sessionId: z.string(),
  membership: z.object({ memberId: z.string(), orgId: z.string(), role: z.enum(ROLES) }).nullable(),
});
export type SessionClaims = z.output<typeof sessionClaims>;

// Given bare bytes, jose would import them as a key for every request.
const keys = new Map<string, Promise<CryptoKey>>();

function sessionKey(secret: string): Promise<CryptoKey> {
  const key =
    keys.get(secret) ??
    crypto.subtle.importKey(
      "raw",
      new Uint8Array(keyFor(secret, "session")),
      { name: "HMAC", hash: "SHA-256" },
      false,
      ["sign", "verify"],
    );
  keys.set(secret, key);
  return key;
}

export async function signSessionToken({ secret }: Services, claims: SessionClaims, expiresAt: Date): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: "HS256" })
    .setExpirationTime(expiresAt)
    .sign(await sessionKey(secret));
}

export async function readSessionToken({ secret, clock }: Services, token: string | undefined): Promise<SessionClaims> {
  if (!token) throw new Refusal("NOT_SIGNED_IN");
  try {
    const { payload } = await jwtVerify(token, await sessionKey(secret), {
      algorithms: ["HS256"],
      currentDate: clock(),
    });
    return sessionClaims.parse(payload);
  } catch (error) {
    throw new Refusal(error instanceof errors.JWTExpired ? "SESSION_LAPSED" : "NOT_SIGNED_IN");
  }
}
