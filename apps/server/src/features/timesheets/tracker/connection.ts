import { Refusal } from "@hr/rules/refusals/refusal";
import { checkTracker, type TrackerInput } from "@hr/rules/timesheets/tracker";
import { CompactEncrypt, compactDecrypt } from "jose";
import type { Selectable } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import type { TimeTrackers } from "../../../database/tables.generated.ts";
import { keyFor } from "../../../signing.ts";
import type { TrackerConnection } from "../connectors/trackers.ts";

type StoredTracker = Selectable<TimeTrackers>;

export function findTracker(db: Db): Promise<StoredTracker | undefined> {
  return db.selectFrom("timeTrackers").selectAll().executeTakeFirst();
}

function tokenKey({ runtime, organisation }: OrganisationContext): Buffer {
  return keyFor(runtime.secret, `tracker token of ${organisation.id}`);
}

export function sealToken(context: OrganisationContext, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(tokenKey(context));
}

export async function openConnection(context: OrganisationContext, tracker: StoredTracker): Promise<TrackerConnection> {
  const { service, address, workspace, sealedToken } = tracker;
  const { plaintext } = await compactDecrypt(sealedToken, tokenKey(context)).catch(() => {
    // The operator has changed the server's secret.
    throw new Refusal("TRACKER_TOKEN_LOST", { field: "token" });
  });
  return { service, address, workspace, token: Buffer.from(plaintext).toString() };
}

/** What HR typed, with the stored token if they typed none. That token never goes to a new address. */
export async function connectionOf(context: OrganisationContext, input: TrackerInput): Promise<TrackerConnection> {
  checkTracker(input);
  if (input.token !== "") return input;

  const stored = await findTracker(context.db);
  if (stored?.service !== input.service || stored.address !== input.address) {
    throw new Refusal("REQUIRED", { field: "token" });
  }
  return openConnection(context, { ...stored, workspace: input.workspace });
}
