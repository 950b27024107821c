import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { z } from "zod";
import { graphql } from "../../../../api/graphql.ts";
import { defineCommand } from "../../../../sync/command.ts";
import { punchCommand } from "../../../attendance/commands.ts";

const PUNCH = graphql(`
  mutation PunchAtKiosk($write: WriteInput!, $kind: PunchKind!, $at: Instant!, $sentAt: Instant!) {
    punchAtKiosk(write: $write, kind: $kind, at: $at, sentAt: $sentAt)
  }
`);

/** It has its id before it is queued, so that a restart which queues it twice doubles nothing. */
export const kioskPunch = z.object({
  id: z.string(),
  memberId: z.string(),
  givenName: z.string(),
  kind: z.enum(PUNCH_KINDS),
  at: z.string(),
});
export type KioskPunch = z.output<typeof kioskPunch>;

export const kioskPunchCommand = defineCommand("kioskPunch.1", kioskPunch, ({ id, memberId, kind, at }) => ({
  send: (api) => api.request(PUNCH, { write: { id, memberId }, kind, at, sentAt: new Date().toISOString() }),
  describe: punchCommand.plan({ kind, at }).describe,
}));
