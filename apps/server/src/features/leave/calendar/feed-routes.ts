import { Refusal } from "@hr/rules/refusals/refusal";
import type { FastifyInstance } from "fastify";
import { inOrganisation, onBehalfOf } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { sendFault } from "../../../http/send-fault.ts";
import type { Runtime } from "../../../services.ts";
import { isSameSignature } from "../../../signing.ts";
import { feedSignature } from "./calendar-feeds.ts";
import { writeFeed } from "./write-feed.ts";

interface FeedAddress {
  orgId: string;
  feedId: string;
  signature: string;
}

export async function feedRoutes(app: FastifyInstance, runtime: Runtime): Promise<void> {
  app.setErrorHandler((error: Error, request, reply) => {
    if (error instanceof Refusal) return reply.code(404).send();
    request.log.error({ err: error }, "A calendar feed failed.");
    return sendFault(reply);
  });

  app.get<{ Params: FeedAddress }>("/feeds/:orgId/:feedId/:signature.ics", async (request, reply) => {
    const feed = await readFeed(runtime, request.params);
    return reply.type("text/calendar; charset=utf-8").header("cache-control", "private, no-store").send(feed);
  });
}

async function readFeed(runtime: Runtime, { orgId, feedId, signature }: FeedAddress): Promise<string> {
  if (!isSameSignature(signature, feedSignature(runtime, orgId, feedId))) throw notAllowed();
  const { memberId } = await inOrganisation(runtime, orgId, ({ db }) =>
    db.selectFrom("calendarFeeds").select("memberId").where("id", "=", feedId).executeTakeFirstOrThrow(notAllowed),
  );
  return onBehalfOf(runtime, { orgId, memberId }, writeFeed);
}
