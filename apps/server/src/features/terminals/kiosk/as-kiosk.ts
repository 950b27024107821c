import { Refusal } from "@hr/rules/refusals/refusal";
import { inOrganisation, type KioskCaller, type OrganisationContext } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { countUse, withConnectionLimit } from "../../../context/rate-limits.ts";
import { tokenOf, type ApiRequest } from "../../../graphql/request.ts";
import type { Runtime } from "../../../services.ts";
import { isSameSignature, keyFor, sign } from "../../../signing.ts";

const PREFIX = "kiosk";

/** It has no member, so no action that asks for a permission can be given one. */
export interface KioskContext extends OrganisationContext {
  caller: KioskCaller;
}

interface KioskClaims {
  orgId: string;
  id: string;
}

export function kioskToken({ secret }: Runtime, { orgId, id }: KioskClaims): string {
  return [PREFIX, orgId, id, sign(keyFor(secret, "kiosk"), [orgId, id])].join(".");
}

function readToken(runtime: Runtime, token: string | undefined): KioskClaims {
  if (!token) throw new Refusal("NOT_SIGNED_IN");
  const [prefix, orgId = "", id = ""] = token.split(".");
  if (prefix !== PREFIX) throw notAllowed();
  if (!isSameSignature(token, kioskToken(runtime, { orgId, id }))) throw new Refusal("NOT_SIGNED_IN");
  return { orgId, id };
}

/** Runs one root field in a transaction of its own, as a paired kiosk. Revoking it takes effect at once. */
export async function asKiosk<Result>(
  request: ApiRequest,
  work: (context: KioskContext) => Promise<Result>,
): Promise<Result> {
  const { runtime } = request;
  const { orgId, id } = readToken(runtime, tokenOf(request));

  await countUse("operations", id);
  return withConnectionLimit(id, () =>
    inOrganisation(runtime, orgId, async (context) => {
      const kiosk = await context.db
        .selectFrom("kiosks")
        .select(["id", "name", "siteId"])
        .where("id", "=", id)
        .executeTakeFirst();
      if (!kiosk) throw new Refusal("SESSION_REVOKED");
      return work({ ...context, caller: { kind: "kiosk", ...kiosk } });
    }),
  );
}
