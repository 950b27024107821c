import { ROLES } from "@hr/rules/accounts/roles";
import { Refusal } from "@hr/rules/refusals/refusal";
import { createSigner, createVerifier } from "fast-jwt";
import { z } from "zod";
import type { Services } from "../services.ts";
import { keyFor } from "../signing.ts";

const sessionClaims = z.object({
  /** The account. */
  sub: z.string(),
  sessionId: z.string(),
  membership: z.object({ memberId: z.string(), orgId: z.string(), role: z.enum(ROLES) }).nullable(),
  /** When it lapses, in seconds since 1970. */
  exp: z.number(),
});
type SessionClaims = z.output<typeof sessionClaims>;

export interface SessionTokens {
  sign: (claims: Omit<SessionClaims, "exp">, expiresAt: Date) => string;
  read: (token: string | undefined) => SessionClaims;
}

export function sessionTokens({ secret, clock }: Services): SessionTokens {
  const key = keyFor(secret, "session");
  const sign = createSigner({ key, algorithm: "HS256", noTimestamp: true });
  // The library would judge the expiry by the system's clock.
  const verify = createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true });

  function claimsOf(token: string): SessionClaims {
    try {
      return sessionClaims.parse(verify(token));
    } catch {
      throw new Refusal("NOT_SIGNED_IN");
    }
  }

  return {
    sign: (claims, expiresAt) => sign({ ...claims, exp: Math.floor(expiresAt.getTime() / 1000) }),
    read(token = "") {
      const claims = claimsOf(token);
      if (claims.exp * 1000 <= clock().getTime()) throw new Refusal("SESSION_LAPSED");
      return claims;
    },
  };
}
