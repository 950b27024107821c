import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { z } from "zod";
import { graphql } from "../../api/graphql.ts";
import { defineCommand } from "../../sync/command.ts";

const PUNCH = graphql(`
  mutation Punch($write: WriteInput!, $kind: PunchKind!, $at: Instant!, $sentAt: Instant!, $forgottenOutAt: Instant) {
    punch(write: $write, kind: $kind, at: $at, sentAt: $sentAt, forgottenOutAt: $forgottenOutAt)
  }
`);

export const punchCommand = defineCommand(
  "punch.1",
  z.object({ kind: z.enum(PUNCH_KINDS), at: z.string() }),
  ({ kind, at }) => ({
    topics: ["punch"],
    send: (api, write) => api.request(PUNCH, { write, kind, at, sentAt: new Date().toISOString() }),
    describe: (format) =>
      kind === "in"
        ? { en: `In, ${format.moment(at)}`, it: `Entrata, ${format.moment(at)}` }
        : { en: `Out, ${format.moment(at)}`, it: `Uscita, ${format.moment(at)}` },
  }),
);

/** An In, and with it the Out that was forgotten before. */
export const forgottenOutCommand = defineCommand(
  "forgottenOut.1",
  z.object({ kind: z.literal("in"), at: z.string(), forgottenOutAt: z.string() }),
  (tap) => ({
    send: (api, write) => api.request(PUNCH, { ...tap, write, sentAt: new Date().toISOString() }),
    describe: ({ moment }) => ({
      en: `In, ${moment(tap.at)}, with the forgotten Out of ${moment(tap.forgottenOutAt)}`,
      it: `Entrata, ${moment(tap.at)}, con l'uscita dimenticata del ${moment(tap.forgottenOutAt)}`,
    }),
  }),
);

export const attendanceCommands = [punchCommand, forgottenOutCommand];
