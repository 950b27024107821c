import { ROLES } from "@hr/rules/accounts/roles";
import { Refusal } from "@hr/rules/refusals/refusal";
import { errors, jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import type { Services } from "../services.ts";
import { keyFor } from "../signing.ts";

const sessionClaims = z.object({
  /** The account. */
  sub: z.string(),
  sessionId: z.string(),
  membership: z.object({ memberId: z.string(), orgId: z.string(), role: z.enum(ROLES) }).nullable(),
});

type SessionClaims = z.output<typeof sessionClaims>;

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

  return {
    sign: (claims, expiresAt) =>
      new SignJWT(claims).setProtectedHeader({ alg: "HS256", typ: "JWT" }).setExpirationTime(expiresAt).sign(key),
    async read(token = "") {
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: ["HS256"],
          currentDate: clock(),
          requiredClaims: ["exp"],
        });
        return sessionClaims.parse(payload);
      } catch (error) {
        throw new Refusal(error instanceof errors.JWTExpired ? "SESSION_LAPSED" : "NOT_SIGNED_IN");
      }
    },
  };
}
