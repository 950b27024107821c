import { sql } from "kysely";
import type { z } from "zod";
import type { OrganisationContext } from "../context/context.ts";
import type { Runtime } from "../services.ts";

export interface JobContext {
  runtime: Runtime;
  orgId: string;
  /** From 1. An attempt whose worker was killed counts too. */
  attempt?: number;
}

/** Each lane has workers of its own, so that long exports keep no mail waiting. */
export const LANES = ["mail", "exports", "reading", "general"] as const;
export type Lane = (typeof LANES)[number];

export interface Job {
  name: string;
  lane: Lane;
  /** A crontab line in UTC. The job then runs by itself for every organisation, with a null payload. */
  schedule?: string;
  /** It also runs for every organisation when a worker starts, once nothing else of its lane is due. */
  runsAtStart?: boolean;
  run: (context: JobContext, payload: unknown) => Promise<void>;
}

interface JobDefinition<Payload> {
  name: string;
  lane?: Lane;
  schedule?: string;
  runsAtStart?: boolean;
  payload: z.ZodType<Payload>;
  maxAttempts?: number;
  /** Must be safe to repeat: a worker can die after the work and before recording it. */
  run: (context: JobContext, payload: Payload) => Promise<void>;
}

interface Placement {
  delayMinutes?: number;
  /** Runs only when nothing else of its lane is due. */
  goesLast?: boolean;
  /** The jobs of one queue run one at a time, however many servers there are. */
  queue?: string;
}

interface EnqueuableJob<Payload> extends Job {
  /** The job exists only if the caller's transaction commits. */
  enqueue: (context: OrganisationContext, payload: Payload) => Promise<void>;
  /** A job for each payload, in one statement. */
  enqueueEach: (context: OrganisationContext, payloads: Payload[], placement?: Placement) => Promise<void>;
}

export const DEFAULT_ATTEMPTS = 3;

export function defineJob<Payload>(definition: JobDefinition<Payload>): EnqueuableJob<Payload> {
  const { name, lane = "general", schedule, runsAtStart, maxAttempts = DEFAULT_ATTEMPTS } = definition;

  async function enqueueEach(
    { db, organisation }: OrganisationContext,
    payloads: Payload[],
    { delayMinutes = 0, goesLast = false, queue }: Placement = {},
  ): Promise<void> {
    const envelopes = JSON.stringify(payloads.map((payload) => ({ orgId: organisation.id, payload })));
    await sql`
      select enqueue_jobs(${name}, ${envelopes}, ${maxAttempts}, ${delayMinutes}, ${goesLast ? 1 : 0}, ${queue ?? null})
    `.execute(db);
  }

  return {
    name,
    lane,
    schedule,
    runsAtStart,
    run: (context, payload) => definition.run(context, definition.payload.parse(payload)),
    enqueue: (context, payload) => enqueueEach(context, [payload]),
    enqueueEach,
  };
}
