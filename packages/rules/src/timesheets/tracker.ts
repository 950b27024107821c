import { z } from "zod";
import { idField, optionalText, requiredText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import { MAX_NAME_LENGTH, NAME_KINDS } from "./tracked-time.ts";

export const TRACKER_SERVICES = ["kimai", "clockify", "toggl", "harvest"] as const;
export type TrackerService = (typeof TRACKER_SERVICES)[number];

export const TRACKER_NAMES: Record<TrackerService, string> = {
  kimai: "Kimai",
  clockify: "Clockify",
  toggl: "Toggl Track",
  harvest: "Harvest",
};

export const trackerInput = z.object({
  service: z.enum(TRACKER_SERVICES),
  /** Empty for the service's usual one. */
  address: optionalText(300),
  /** The workspace's id, or Harvest's account id. */
  workspace: optionalText(64).regex(/^\w*$/),
  /** Empty to keep the stored one. */
  token: optionalText(500).regex(/^[!-~]*$/),
  nightly: z.boolean(),
});
export type TrackerInput = z.output<typeof trackerInput>;

const serverAddress = z.url({ protocol: /^https?$/ }).regex(/^[^@?#]*$/);

export function checkTracker({ service, address, workspace }: TrackerInput): void {
  if (service === "kimai" && address === "") throw new Refusal("REQUIRED", { field: "address" });
  if (service !== "kimai" && workspace === "") throw new Refusal("REQUIRED", { field: "workspace" });
  if (address !== "" && !serverAddress.safeParse(address).success) {
    throw new Refusal("TRACKER_ADDRESS_INVALID", { field: "address" });
  }
}

export const NAME_STATES = ["unknown", "matched", "ignored"] as const;

/** HR's answer for a name. A project that is matched with nothing books its hours on no project. */
export const nameMatchInput = z.object({
  kind: z.enum(NAME_KINDS),
  name: requiredText(MAX_NAME_LENGTH),
  ignored: z.boolean(),
  targetId: idField.nullable().default(null),
});
export type NameMatchInput = z.output<typeof nameMatchInput>;

export const MOST_NAMES_AT_ONCE = 200;

export const confirmedNamesInput = z.object({
  matches: z.array(z.object({ name: requiredText(MAX_NAME_LENGTH), targetId: idField })).max(MOST_NAMES_AT_ONCE),
});
export type ConfirmedNamesInput = z.output<typeof confirmedNamesInput>;
