import { ROLES } from "@hr/rules/accounts/roles";
import { Refusal } from "@hr/rules/refusals/refusal";
import { errors, jwtVerify, SignJWT } from "jose";
import { lru } from "tiny-lru";
import { z } from "zod";
import type { Services } from "../services.ts";
import { keyFor } from "../signing.ts";

const REMEMBERED_TOKENS = 10_000;

const sessionClaims = z.object({
  /** The account. */
  sub: z.string(),
  sessionId: z.string(),
  membership: z.object({ memberId: z.string(), orgId: z.string(), role: z.enum(ROLES) }).nullable(),
});

const verifiedClaims = sessionClaims.extend({ exp: z.number() });

type SessionClaims = z.output<typeof sessionClaims>;
type VerifiedClaims = z.output<typeof verifiedClaims>;

export interface SessionTokens {
  sign: (claims: SessionClaims, expiresAt: Date) => Promise<string>;
  read: (token: string | undefined) => Promise<SessionClaims>;
}

export async function sessionTokens({ secret, clock }: Services): Promise<SessionTokens> {
  const algorithm = { name: "HMAC", hash: "SHA-256" };
  const key = await crypto.subtle.importKey("raw", new Uint8Array(keyFor(secret, "session")), algorithm, false, [
    "sign",
    "verify",
  ]);

  // An app sends its token with every request, and the signature needs checking only once.
  const verified = lru<VerifiedClaims>(REMEMBERED_TOKENS);

  async function verify(token: string): Promise<VerifiedClaims> {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: ["HS256"], currentDate: clock() });
      const claims = verifiedClaims.parse(payload);
      verified.set(token, claims);
      return claims;
    } catch (error) {
      throw new Refusal(error instanceof errors.JWTExpired ? "SESSION_LAPSED" : "NOT_SIGNED_IN");
    }
  }

  return {
    sign: (claims, expiresAt) =>
      new SignJWT(claims).setProtectedHeader({ alg: "HS256", typ: "JWT" }).setExpirationTime(expiresAt).sign(key),
    async read(token = "") {
      const known = verified.get(token);
      return known && clock().getTime() < known.exp * 1000 ? known : verify(token);
    },
  };
}
