import { REQUEST_ID_HEADER } from "@hr/rules/request-id";
import type { FastifyReply } from "fastify";

/** Answers a request that failed, with the id under which the log has the cause. */
export function sendFault(reply: FastifyReply): FastifyReply {
  const requestId = reply.request.id;
  // A download may have set its headers before it failed.
  reply.removeHeader("content-disposition").type("application/json");
  return reply.code(500).header(REQUEST_ID_HEADER, requestId).send({ code: "SERVER_FAULT", requestId });
}
